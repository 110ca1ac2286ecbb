// Other apps' JSON changes with each of their releases, so it is read
// leniently: a member of an unexpected shape counts as absent.

export type JsonObject = Readonly<Record<string, unknown>>;

/** Undefined when the text is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function isObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export function asObject(value: unknown): JsonObject {
  return isObject(value) ? value : {};
}

export function asList(value: unknown): readonly unknown[] {
  return Array.isArray(value) ? value : [];
}

export function asText(value: unknown): string {
  if (typeof value === "string") return value;
  const isPlain = typeof value === "number" || typeof value === "boolean";
  return isPlain ? String(value) : "";
}

/** The names in a list of folders or groups, by the member that identifies each. */
export function namesBy(key: string, list: unknown): Map<unknown, string> {
  return new Map(
    asList(list)
      .map(asObject)
      .map((item) => [item[key], asText(item.name)]),
  );
}

/** Fetched soon after launch, so that PDFs still work with the network off. */
const EVERYDAY = ["pdf-lib.js", "pdf.js", "pdf-worker.js"];

const inMemory = new Map<string, string>();

/** Where to find a file that copy-vendor.mjs copied. */
export function vendorUrl(name: string): string {
  return inMemory.get(name) ?? `${location.origin}/vendor/${name}`;
}

export function importVendor<Library>(name: string): Promise<Library> {
  return import(/* @metro-ignore */ vendorUrl(name));
}

/** Nothing is parsed yet, and a file that fails is fetched again when needed. */
export function prefetchVendor(): void {
  void Promise.allSettled(
    EVERYDAY.map(async (name) => {
      const response = await fetch(vendorUrl(name), { priority: "low" });
      inMemory.set(name, URL.createObjectURL(await response.blob()));
    }),
  );
}

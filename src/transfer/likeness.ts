import type { VaultRecord } from "../rules/model";

/**
 * Equal for two records that say the same. It leaves out what a CSV cannot
 * carry or the user may since have changed: category, order, types and flags.
 */
export function contentKey({
  title,
  notes,
  fields,
  links,
}: VaultRecord): string {
  const parts = fields.map(
    ({ label, value, isSecret }) =>
      `${label.trim()}\x01${isSecret ? value : value.trim()}`,
  );
  for (const { url } of links) parts.push(url);
  return `${title}\0${notes.trim()}\0${parts.sort().join("\0")}`;
}

/** Empty for a record that has no one-time code. */
export function codeKey(record: VaultRecord): string {
  const { otpSecret, otpAlgorithm, otpDigits, otpPeriod } = record;
  return otpSecret === null
    ? ""
    : `\x02${otpSecret} ${otpAlgorithm} ${otpDigits} ${otpPeriod}`;
}

import { isSecretField, maskedValue, shownValue } from "./field";
import { identifierOf } from "./grouping";
import type { VaultRecord } from "./model";
import { fold } from "./text";

/** About one line of a list row on a small phone. */
const FITS_A_LINE = /^.{1,28}$/;

/** Tells a record from its neighbours in a list, and gives no secret away. */
export function recordHint({
  title,
  fields,
}: Pick<VaultRecord, "title" | "fields">): string | null {
  const card = fields.find(({ type }) => type === "cardNumber");
  if (card) return maskedValue(card);
  const open = fields.filter(
    (field) =>
      !isSecretField(field) &&
      field.type !== "date" &&
      FITS_A_LINE.test(field.value) &&
      !fold(title).includes(fold(field.value)),
  );
  const numbers = open.filter((field) => identifierOf(field) !== null);
  // An account's number tells it apart; its sort code is the whole branch's.
  const best =
    numbers.find(({ label }) => /number/i.test(label)) ?? numbers[0] ?? open[0];
  return best ? shownValue(best) : null;
}

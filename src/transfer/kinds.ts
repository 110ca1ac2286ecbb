import { addField } from "./entry-fields";
import { TEXT } from "./field-shapes";
import type { Entry } from "./import-model";
import { keyOf, labelOf } from "./labels";

const PAYMENT_CARD = /^(?:credit|payment)card$/;

/** Kinds that the record's fields already make plain. */
const GOES_WITHOUT_SAYING =
  /^(?:|login|password|note|securenote|identity|custom\d*|\w+card|\d+)$/;

const CARD_LABELS = new Map([
  ["number", "Card number"],
  ["code", "CVV"],
  ["securitycode", "CVV"],
  ["verificationnumber", "CVV"],
  ["expirationdate", "Expiry"],
  ["expirydate", "Expiry"],
]);

export function setKind(entry: Entry, name: string): void {
  entry.kind = keyOf(name);
  if (GOES_WITHOUT_SAYING.test(entry.kind)) return;
  addField(entry, "Kind", labelOf(name), TEXT);
}

/** On a payment card, "Number" and "Code" mean something more exact. */
export function labelWithin(entry: Entry, label: string): string {
  if (!PAYMENT_CARD.test(entry.kind)) return label;
  return CARD_LABELS.get(keyOf(label)) ?? label;
}

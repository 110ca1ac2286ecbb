import { copiedValue, isSecretField, shownValue } from "../../rules/field";
import type { FieldValue, VaultRecord } from "../../rules/model";

/** Catches a CVV or a code key that was typed or imported under another type. */
const NEVER_SHARED_LABEL =
  /\b(?:cv[vc]2?|csc|security code|t?otp|2fa|authenticator|(?:setup|code) key)\b/i;
const CODE_LINK = /^\s*otpauth/i;

export function shareableDetails({ fields }: VaultRecord): FieldValue[] {
  return fields.filter(
    ({ type, label, value }) =>
      type !== "cvv" &&
      !NEVER_SHARED_LABEL.test(label) &&
      !CODE_LINK.test(value),
  );
}

export function tickedAtFirst(details: readonly FieldValue[]): FieldValue[] {
  return details.filter((field) => !isSecretField(field));
}

/** Numbers go bare, so that whoever gets them can paste them into a form. */
export function shareText(
  title: string,
  details: readonly FieldValue[],
): string {
  const lines = details.map((field) => {
    const value =
      field.type === "date" ? shownValue(field) : copiedValue(field);
    return `${field.label}: ${value}`;
  });
  return [title, ...lines].join("\n");
}

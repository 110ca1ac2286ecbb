import { addTitle, applyCode, newEntry } from "./entry";
import { addField } from "./entry-fields";
import { TEXT } from "./field-shapes";
import type { Entry } from "./import-model";

/** An account in an authenticator app, with its settings still unchecked. */
export interface CodeAccount {
  readonly issuer: string;
  readonly name: string;
  readonly kind: string;
  readonly secret: string;
  readonly algorithm: string;
  readonly digits: string;
  readonly period: string;
}

/** Goes by way of a link, so that one rule decides which codes can be made. */
export function accountEntry(place: string, account: CodeAccount): Entry {
  const { issuer, name, kind, ...settings } = account;
  const query = Object.entries(settings)
    .filter(([, value]) => value !== "")
    .map(([key, value]) => `${key}=${value.replace(/[&#%]/g, "!")}`)
    .join("&");
  return codeEntry(place, { issuer, name }, `otpauth://${kind}/code?${query}`);
}

/** Such an account is nothing without its code, so a bad key refuses it. */
export function codeEntry(
  place: string,
  { issuer, name }: Pick<CodeAccount, "issuer" | "name">,
  link: string,
): Entry {
  const entry = newEntry(place);
  addTitle(entry, issuer.trim() || name);
  addField(entry, "Account", name, TEXT);
  entry.refusal = applyCode(entry, link);
  return entry;
}

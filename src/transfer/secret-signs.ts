import { cardNetwork } from "../rules/card";
import { passesLuhn } from "../rules/checksums";

// Secrets that give themselves away, wherever in a file they were put.

const CARD_DIGITS = /\b\d{4}(?:[ -]?\d){11,15}\b/g;

const PLAIN_SECRET =
  /otpauth(?:-migration)?:|steam:\/\/|secret=|PRIVATE KEY-|:\/\/[^\s/:@]*:[^\s/@]+@|[?&#;](?:\w{0,20}(?:password|passwd|token|api_?key)|pwd|pass|pin)=|\b(?:pin|cvv|cvc|bvn|nin|puk)\W{0,3}(?:is )?\d{3}/i;

const LABELLED_SECRET =
  /(?:pass(?:word|code|phrase)|\b(?:pass|pwd?|pin|cvv|cvc|bvn|nin|secret|token|(?:security|recovery|backup|access|secret|private|api) (?:codes?|key|answer|phrase)))(?: number| no| code)?"? {0,3}(?:[:=]|- |is )\s*\S/i;

/** Shorter cards are left out, since a 13-digit meter number passes Luhn too. */
function passesAsCard(text: string): boolean {
  const digits = text.replace(/[ -]/g, "");
  return passesLuhn(digits) && cardNetwork(digits) !== "Unknown";
}

export function isCardNumber(text: string): boolean {
  return text.match(CARD_DIGITS)?.[0] === text && passesAsCard(text);
}

/** Sure enough to take the text out of a title, a link or an open field. */
export function showsSecret(text: string): boolean {
  return (
    PLAIN_SECRET.test(text) ||
    (text.length >= 15 && (text.match(CARD_DIGITS)?.some(startsCard) ?? false))
  );
}

/** An expiry or a CVV may follow the sixteen digits after only a space. */
function startsCard(run: string): boolean {
  return passesAsCard(run) || passesAsCard(run.replace(/\D/g, "").slice(0, 16));
}

/** Also catches prose such as "password: …", which is how notes hold one. */
export function mentionsSecret(text: string): boolean {
  return LABELLED_SECRET.test(text) || showsSecret(text);
}

import { cardNetwork } from "../rules/card";
import { passesLuhn } from "../rules/checksums";

// Secrets that give themselves away, wherever in a file they were put.

const CARD_DIGITS = /\b\d{4}(?:[ .-]?\d){11,15}\b/g;
/** AfriGo, Maestro, Discover and others that the scanner does not name. */
const OTHER_CARD = /^[56]\d{15}/;

const PLAIN_SECRET =
  /otpauth(?:-migration)?:|steam:\/\/|secret=|PRIVATE KEY-|:\/\/[^\s/:@]*:[^\s/@]+@|[?&#;](?:\w{0,20}(?:password|passwd|token|api_?key)|pwd|pass|pin)=|\b(?:pin|cvv|cvc|bvn|nin|puk)\W{0,3}(?:is )?\d{3}/i;

const LABELLED_SECRET =
  /(?:pass(?:word|code|phrase)|\b(?:pass|pwd?|p\/w|pin|cvv|cvc|bvn|nin|secret|token|(?:security|recovery|backup|access|secret|private|api) (?:codes?|key|answer|phrase)))(?: number| no| code)?"? {0,3}(?:[:=]|- |is )\s*\S/i;

/** A secret's name and something of its shape, a few words apart. */
const SECRET_IN_SENTENCE = new RegExp(
  [
    /\b(?:pin|puk|cv[vc]2?|(?:pass|alarm|door|gate|safe|security|transfer) ?code)\b[^\d*]{0,30}\b(?!20[23]\d\b)\d{3,8}\b(?! \d{3})/,
    /\d{3} (?:is|na) (?:\w+ ){0,3}(?:pin|puk|cv[vc]|bvn|nin|pass\w*)\b/,
    /\b(?:b\.?v\.?n|n\.?i\.?n)\b\D{0,30}(?:\d[ -]?){11}/,
    /\b(?:password|pwd?|p\/w)(?:\s*\n\s*\S| (?:\w+ ){0,3}\S{0,30}(?:[a-z]\d|\d[a-z]{3}|\d{5}))/,
  ]
    .map(({ source }) => source)
    .join("|"),
  "i",
);

/** Shorter cards are left out, since a 13-digit meter number passes Luhn too. */
function passesAsCard(text: string): boolean {
  const digits = text.replace(/\D/g, "");
  const isCardLike =
    cardNetwork(digits) !== "Unknown" || OTHER_CARD.test(digits);
  return isCardLike && passesLuhn(digits);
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
  return (
    LABELLED_SECRET.test(text) ||
    SECRET_IN_SENTENCE.test(text) ||
    showsSecret(text)
  );
}

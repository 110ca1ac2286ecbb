const NOT_PLAIN = /[\u0080-\uffff]/;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DASH = /[\u2010-\u2015\u2212]/g;
const ACCENT = /[\u0300-\u036f]|\ufe0f/g;

/** What Unicode does not split into a letter and an accent, Hausa's first. */
const PLAIN_FORMS: Readonly<Record<string, string>> = {
  ɓ: "b",
  ɗ: "d",
  ƙ: "k",
  ƴ: "y",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  "‘": "'",
  "’": "'",
};
const HAS_PLAIN_FORM = new RegExp(
  `[${Object.keys(PLAIN_FORMS).join("")}]`,
  "g",
);

/** Without the unseen marks and long dashes that a paste from a chat brings. */
export function asTyped(text: string): string {
  return text.replace(INVISIBLE, "").replace(DASH, "-");
}

/** A key for comparing text without regard to case or accents. */
export function fold(text: string): string {
  if (!NOT_PLAIN.test(text)) return text.toLowerCase();
  return asTyped(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENT, "")
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter);
}

/** Counts code points, so that most emoji are one character and not two. */
export function isLongerThan(text: string, limit: number): boolean {
  return text.length > limit && Array.from(text).length > limit;
}

/** Orders by code unit. `localeCompare` is twenty times slower on Hermes. */
export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

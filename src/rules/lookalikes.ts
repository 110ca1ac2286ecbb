// Characters that text recognition confuses, paired by position.
const LETTERS = "OIZSGBAToQDLl|b";
const DIGITS = "012568470001116";

function swap(text: string, from: string, to: string): string {
  return Array.from(text, (each) => to[from.indexOf(each)] ?? each).join("");
}

/** For a place where only digits can stand. */
export function asDigits(text: string): string {
  return swap(text, LETTERS, DIGITS);
}

/** For a place where only capitals can stand. */
export function asLetters(text: string): string {
  return swap(text, DIGITS, LETTERS);
}

import {
  entropyToMnemonic,
  mnemonicToEntropy,
  validateMnemonic,
} from "@scure/bip39";
import { wordlist } from "@scure/bip39/wordlists/english.js";

import { fail, succeed, type Failure, type Success } from "../ports/result";
import type { Phrase } from "./model";
import { fold } from "./text";

export const PHRASE_LENGTH = 12;

/** No two words of the list start with the same four letters. */
const TELLING_LETTERS = 4;
const SUGGESTIONS_MAX = 4;

const NUMBERS = /\d+/g;
const WORDS = /[a-z]+/g;
const NUMBERED_WORDS = /(\d+)[^a-z\d]*([a-z]+)/g;
const NUMBERED_RUNS = /(?:\d+[^a-z\d]*[a-z]+[^a-z\d]*)+/g;

export type PhraseFailure =
  | Failure<"word-count" | "bad-checksum">
  /** `position` counts from 1. */
  | (Failure<"unknown-word"> & { readonly position: number });

export function phraseFromEntropy(entropy: Uint8Array): Phrase {
  return entropyToMnemonic(entropy, wordlist).split(" ");
}

/** Throws unless the phrase came from `parsePhrase` or `phraseFromEntropy`. */
export function entropyOfPhrase(phrase: Phrase): Uint8Array {
  return mnemonicToEntropy(phrase.join(" "), wordlist);
}

/** Checks the count, each word and the checksum. Derives no key. */
export function parsePhrase(text: string): Success<Phrase> | PhraseFailure {
  const typed = splitPhrase(text);
  if (typed.length !== PHRASE_LENGTH) return fail("word-count");
  const words: string[] = [];
  for (const letters of typed) {
    const word = listedWord(letters);
    if (word === undefined) {
      return { ...fail("unknown-word"), position: words.length + 1 };
    }
    words.push(word);
  }
  const isValid = validateMnemonic(words.join(" "), wordlist);
  return isValid ? succeed(words) : fail("bad-checksum");
}

/**
 * The words of typed or pasted text. Numbers decide the order where there are
 * any, because text copied from two columns runs 1, 7, 2, 8.
 */
export function splitPhrase(text: string): string[] {
  const plain = fold(text);
  const words = plain.match(WORDS) ?? [];
  const numbers = (plain.match(NUMBERS) ?? []).map(Number);
  return inNumberOrder(words, numbers) ?? numberedAmongProse(plain) ?? words;
}

export function suggestWords(prefix: string): string[] {
  const letters = fold(prefix).trim();
  if (letters === "") return [];
  return wordlist
    .filter((word) => word.startsWith(letters))
    .slice(0, SUGGESTIONS_MAX);
}

function listedWord(letters: string): string | undefined {
  return letters.length < TELLING_LETTERS
    ? wordlist.find((word) => word === letters)
    : wordlist.find((word) => word.startsWith(letters));
}

/** Pairs the nth number with the nth word, wherever the copy put them. */
function inNumberOrder(
  words: readonly string[],
  numbers: readonly number[],
): string[] | null {
  if (numbers.length !== words.length) return null;
  const ordered = words.flatMap(
    (_, index) => words[numbers.indexOf(index + 1)] ?? [],
  );
  return ordered.length === words.length ? ordered : null;
}

/** Picks the list out of a whole page, whose warning may say "12 words". */
function numberedAmongProse(plain: string): string[] | undefined {
  return (plain.match(NUMBERED_RUNS) ?? [])
    .map(listIn)
    .find((words) => words.length >= PHRASE_LENGTH);
}

/** The last word given a number wins, since a heading can run into the list. */
function listIn(run: string): string[] {
  const byNumber = new Map<number, string>();
  for (const [, digits, word = ""] of run.matchAll(NUMBERED_WORDS)) {
    if (!byNumber.has(Number(digits)) || listedWord(word) !== undefined) {
      byNumber.set(Number(digits), word);
    }
  }
  return inNumberOrder([...byNumber.values()], [...byNumber.keys()]) ?? [];
}

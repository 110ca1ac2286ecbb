import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import bip39 from "../../test/cases/bip39-english-12.json";
import cases from "../../test/cases/phrase.json";
import type { Phrase } from "./model";
import {
  entropyOfPhrase,
  parsePhrase,
  phraseFromEntropy,
  suggestWords,
} from "./phrase";

const ACROSS = [1, 7, 2, 8, 3, 9, 4, 10, 5, 11, 6, 12];

function twoColumns(words: Phrase, mark: string): string {
  return ACROSS.map((n) => `${n}${mark}${words[n - 1]}`).join(" ");
}

const PASTES: Record<string, (words: Phrase) => string> = {
  "two numbered columns": (words) => twoColumns(words, ". "),
  "numbers that touch their words": (words) => twoColumns(words, ""),
  "numbers on lines of their own": (words) => twoColumns(words, ")\r\n"),
  "all the numbers first": (words) =>
    [...ACROSS, ...ACROSS.map((n) => words[n - 1])].join("\n"),
  "a page with its warning": (words) =>
    `Your 12-word phrase\n${twoColumns(words, " ")}\nKeep these 12 words offline. Page 1 of 1`,
  "a page whose footer has a listed word": (words) =>
    `${twoColumns(words, " ")}\nStore this 12-word phrase in 1 safe place.`,
  "a PDF's ligatures": (words) =>
    words.join(" ").replaceAll("fi", "ﬁ").replaceAll("fl", "ﬂ"),
  "quotes and dashes": (words) => `\ufeff“${words.join(" – ")}.”`,
  "words cut to five letters": (words) =>
    words.map((word) => word.slice(0, 5)).join(";"),
};

it.each(bip39.vectors)(
  "agrees with BIP-39 on $entropyHex",
  ({ entropyHex, mnemonic }) => {
    const phrase = phraseFromEntropy(hexToBytes(entropyHex));
    expect(parsePhrase(mnemonic)).toEqual({ ok: true, value: phrase });
    expect(bytesToHex(entropyOfPhrase(phrase))).toBe(entropyHex);
  },
);

describe("parsePhrase", () => {
  it.each(cases)(
    "handles $name",
    ({ input, expected: { phrase, ...rest } }) => {
      expect(parsePhrase(input)).toEqual({
        ...rest,
        value: phrase?.split(" "),
      });
    },
  );

  it.each(Object.entries(PASTES))("reads any phrase from %s", (_, paste) => {
    fc.assert(
      fc.property(
        fc.uint8Array({ minLength: 16, maxLength: 16 }),
        (entropy) => {
          const value = phraseFromEntropy(entropy);
          expect(parsePhrase(paste(value))).toEqual({ ok: true, value });
        },
      ),
      { seed: 39, numRuns: 40 },
    );
  });

  it("does not guess at a word that goes wrong after four letters", () => {
    const text = `${"abandon ".repeat(11)}aboutt`;
    expect(parsePhrase(text)).toMatchObject({
      reason: "unknown-word",
      position: 12,
    });
  });

  it("does not cut a longer numbered phrase down to twelve", () => {
    const list = Array.from({ length: 24 }, (_, n) => `${n + 1}. abandon`);
    expect(parsePhrase(`Wallet ${list.join(" ")}`)).toMatchObject({
      reason: "word-count",
    });
  });
});

it("suggests the listed words that start as typed", () => {
  expect(suggestWords(" Cany")).toEqual(["canyon"]);
  expect(suggestWords("act")).toEqual(["act", "action", "actor", "actress"]);
  expect(suggestWords("")).toEqual([]);
});

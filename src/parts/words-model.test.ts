import { expect, test } from "vitest";

import { placeText } from "./words-model";

const PHRASE =
  "legal winner thank year wave sausage worth useful legal winner thank yellow";

test("half a word stays as it was typed", () => {
  expect(placeText("Can", 3)).toEqual({ words: { 3: "Can" }, finished: null });
});

test("a space ends a word, and a space alone does not", () => {
  expect(placeText("Canyon ", 3)).toEqual({
    words: { 3: "canyon" },
    finished: 3,
  });
  expect(placeText(" ", 3)).toEqual({ words: { 3: "" }, finished: null });
});

test("a few pasted words run on from their input", () => {
  expect(placeText("worth, useful", 7)).toEqual({
    words: { 7: "worth", 8: "useful" },
    finished: 8,
  });
});

test("a whole phrase fills from the first input, wherever it is pasted", () => {
  const { words, finished } = placeText(PHRASE, 5);
  expect([words[1], words[12], finished]).toEqual(["legal", "yellow", 12]);
});

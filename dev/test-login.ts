import type { Phrase } from "../src/rules/model";

/** These open the sample vault and the vaults that tests make. */
export const TEST_PIN = "739154";

export const TEST_PHRASE: Phrase = [
  "giraffe",
  "alter",
  "orange",
  "initial",
  "barrel",
  "mention",
  "because",
  "soul",
  "side",
  "tower",
  "squirrel",
  "dream",
];

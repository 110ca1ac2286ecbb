import { expect, it } from "vitest";

import { ownedBy, ownersOf } from "./owners";

it("treats two spellings of a name as one person", () => {
  const records = ["Mum", "", "Ẹniọlá", "mum", "Eniola"].map((owner) => ({
    owner,
  }));
  expect(ownersOf(records)).toEqual(["Ẹniọlá", "Mum"]);
  expect(ownedBy(records, "Mum")).toEqual([{ owner: "Mum" }, { owner: "mum" }]);
});

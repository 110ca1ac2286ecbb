import { expect, it } from "vitest";

import {
  blankCategory,
  categoryNameProblem,
  defaultCategories,
} from "./category";
import { isSecretField } from "./field";

const DEFAULTS = defaultCategories(0);

it("starts a vault with six categories, and puts a new one after them", () => {
  expect(DEFAULTS.map(({ name }) => name)).toEqual([
    "Banking",
    "IDs and Licenses",
    "Electricity",
    "Entertainment",
    "Insurance",
    "Vehicles",
  ]);
  expect(blankCategory("new", DEFAULTS.slice(3), 0).sortOrder).toBe(6);
});

it("masks the BVN and the NIN, and requires nothing", () => {
  const fields = DEFAULTS.flatMap(({ fieldTemplate }) => fieldTemplate);
  expect(fields.filter(isSecretField).map(({ label }) => label)).toEqual([
    "BVN",
    "NIN",
    "Password",
    "Account PIN",
  ]);
  expect(fields.filter(({ required }) => required)).toEqual([]);
});

it.each([
  [" ", "empty"],
  ["n".repeat(40), null],
  ["n".repeat(41), "too-long"],
  [" wifi ", "duplicate"],
  ["ỌKỌ̀".normalize("NFD"), "duplicate"],
  ["Oko", null],
])("judges the name %j", (name, problem) => {
  expect(categoryNameProblem(name, [{ name: "WiFi" }, { name: "Ọkọ̀" }])).toBe(
    problem,
  );
});

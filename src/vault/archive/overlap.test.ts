import { setImmediate } from "node:timers/promises";

import { expect, it } from "vitest";

import { DONE, fail, succeed } from "../../ports/result";
import { overlap } from "./overlap";

it("loads one item ahead, and finishes storing before it gives up", async () => {
  const log: string[] = [];
  const result = await overlap(
    ["a", "b", "c", "d"],
    async (item) => {
      log.push(`loaded ${item}`);
      return item === "c" ? fail("damaged") : succeed(item);
    },
    async (item) => {
      await setImmediate();
      log.push(`stored ${item}`);
      return DONE;
    },
  );
  expect(result).toEqual(fail("damaged"));
  expect(log.join()).toBe("loaded a,loaded b,stored a,loaded c,stored b");
});

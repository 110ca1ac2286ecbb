import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { beforeAll, describe, expect, it } from "@jest/globals";

import { TEST_PHRASE, TEST_PIN } from "../../dev/test-login";
import { ROOT, runExpo, scratchFolder } from "./expo-cli";

const BYTECODE_MAX = 5_000_000;

const output = scratchFolder();

beforeAll(() =>
  runExpo("cli", ["export", "--source-maps", "--output-dir", output], ROOT),
);

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  function exported(extension: string): Buffer {
    const folder = path.join(output, "_expo/static/js", platform);
    const names = readdirSync(folder).filter((name) =>
      name.endsWith(extension),
    );
    expect(names).toHaveLength(1);
    return readFileSync(path.join(folder, ...names));
  }

  /** The project's own files in the bundle, each with its text. */
  function ownSources(): [name: string, text: string][] {
    const map: { sources: string[]; sourcesContent: string[] } = JSON.parse(
      exported(".map").toString(),
    );
    return map.sources.flatMap((name, index) =>
      name.includes("node_modules/")
        ? []
        : [[name, map.sourcesContent[index] ?? ""]],
    );
  }

  it("holds nothing from dev/ or test/", () => {
    const names = ownSources().map(([name]) => name);
    expect(names).toContain("/src/device/start-device.ts");
    expect(
      names.filter((name) => /^\/(dev|test|bench|tools)\/|\.test\./.test(name)),
    ).toEqual([]);
  });

  it("holds neither the test PIN nor the test phrase", () => {
    const text = ownSources().flat().join("\n");
    expect(text.includes("function startDevice")).toBe(true);
    for (const login of [TEST_PIN, TEST_PHRASE.join(" ")]) {
      expect(text.includes(login)).toBe(false);
      expect(exported(".hbc").includes(login)).toBe(false);
    }
  });

  it("is at most 5 MB of bytecode", () => {
    expect(exported(".hbc").length).toBeLessThanOrEqual(BYTECODE_MAX);
  });
});

import { randomBytes } from "node:crypto";

import { describe, expect, it } from "vitest";

import { TEST_PHRASE } from "../../../dev/test-login";
import {
  attachment,
  bodyOf,
  CONTENTS,
  flipped,
  fromTheFuture,
  partsOf,
  record,
  sourceOf,
  writeSample,
} from "../../../test/archive/sample";
import { DONE, fail } from "../../ports/result";
import { NoSpaceError } from "../../ports/storage";
import { phraseFromEntropy } from "../../rules/phrase";
import type { Job, Progress } from "../api";
import { HEADER_BYTES } from "./header";
import { peekArchive, readArchive } from "./read";
import { writeArchive } from "./write";

const MIB = 1024 * 1024;
const OTHER_PHRASE = phraseFromEntropy(new Uint8Array(16).fill(7));

function read(
  file: Uint8Array,
  options: Partial<Parameters<typeof readArchive>[1]> = {},
) {
  return readArchive(sourceOf(file), { phrase: TEST_PHRASE, ...options });
}

/** The ids of the attachments that came back with their own bytes. */
async function intactBodies(file: Uint8Array): Promise<string[]> {
  const ids: string[] = [];
  await read(file, {
    onAttachment: async (found, body) => {
      ids.push(bodyOf(found).equals(body) ? found.id : "changed");
    },
  });
  return ids;
}

function watchedJob(cancelAt = Infinity): Job & { seen: Progress[] } {
  const seen: Progress[] = [];
  const signal = { aborted: false };
  const onProgress = (progress: Progress) => {
    seen.push(progress);
    signal.aborted = progress.done >= cancelAt;
  };
  return { seen, signal, onProgress };
}

describe("an archive", () => {
  it("gives back every record and every byte", async () => {
    const { file, result } = await writeSample();
    const summary = {
      madeAt: CONTENTS.madeAt,
      records: 2,
      attachments: 3,
      lacks: { pages: 0, versions: 0, attachments: 0 },
    };
    expect(result).toEqual({ ok: true, value: summary });
    expect(await read(file)).toEqual({
      ok: true,
      value: { contents: CONTENTS, summary },
    });
    expect(await intactBodies(file)).toEqual([
      "data-page",
      "visa-page",
      "schedule",
    ]);
  });

  it("moves a large vault in pieces of about a megabyte", async () => {
    const sizes = [3 * MIB + 1, MIB, 1, MIB - 1];
    const scans = sizes.map((size) => attachment(`scan-${size}`, size));
    const records = [
      record("Scans", scans),
      ...Array.from({ length: 5000 }, (_, index) => record(`Bill ${index}`)),
    ];
    const contents = { ...CONTENTS, records, bin: [] };
    const { file, written } = await writeSample({ contents });

    expect(Math.max(...written.map(({ length }) => length))).toBe(MIB + 16);
    expect(await read(file)).toMatchObject({ value: { contents } });
    expect(await intactBodies(file)).toEqual(scans.map(({ id }) => id));
  });

  it("shows no title, file name, date or word of the phrase", async () => {
    const { file } = await writeSample();
    for (const text of [
      "passport",
      "data-page",
      "Banking",
      "2027-",
      "giraffe",
    ]) {
      expect(file.includes(text)).toBe(false);
    }
  });

  it("says what it lacks, and keeps the rest", async () => {
    const { file, result } = await writeSample({
      contents: { ...CONTENTS, damagedPages: 2 },
      readAttachment: async (wanted) =>
        wanted.id === "visa-page" ? null : bodyOf(wanted),
    });
    const summary = { attachments: 2, lacks: { pages: 2, attachments: 1 } };
    expect(result).toMatchObject({ value: summary });
    expect(await read(file)).toMatchObject({ value: { summary } });
    expect(await intactBodies(file)).toEqual(["data-page", "schedule"]);
  });

  it("carries the data key in place of the bodies as a safety copy", async () => {
    const contents = { ...CONTENTS, dataKey: "c2VjcmV0IGtleQ==" };
    const { file } = await writeSample({ contents });
    expect(file.includes(contents.dataKey)).toBe(false);
    expect(await read(file)).toMatchObject({ value: { contents } });
    expect(await intactBodies(file)).toEqual([]);
  });

  it("counts records and attachments up to the total", async () => {
    const [writing, checking] = [watchedJob(), watchedJob()];
    const { file } = await writeSample({ job: writing });
    await read(file, { job: checking });
    const counts = (stage: string) =>
      [0, 2, 3, 4, 5].map((done) => ({ stage, done, total: 5 }));
    expect(writing.seen).toEqual(counts("writing"));
    expect(checking.seen).toEqual(counts("checking"));
  });

  it.each([0, 2, 4])("stops when cancelled at %i of 5", async (done) => {
    const { file } = await writeSample();
    const stopped = await writeSample({ job: watchedJob(done) });
    expect(stopped.result).toEqual(fail("cancelled"));
    expect(await read(stopped.file)).toEqual(fail("damaged"));
    expect(await read(file, { job: watchedJob(done) })).toEqual(
      fail("cancelled"),
    );
  });

  it("lets a full disk through to its caller", async () => {
    const full = () => Promise.reject(new NoSpaceError());
    const bytes = { random: randomBytes };
    const { file } = await writeSample();
    await expect(
      writeArchive(
        { write: full },
        { phrase: TEST_PHRASE, contents: CONTENTS, bytes },
      ),
    ).rejects.toThrow(NoSpaceError);
    await expect(read(file, { onAttachment: full })).rejects.toThrow(
      NoSpaceError,
    );
  });
});

describe("a refusal", () => {
  it("names a wrong phrase from the header alone", async () => {
    const { file } = await writeSample();
    const header = sourceOf(file.subarray(0, HEADER_BYTES));
    expect(await peekArchive(header, null)).toEqual(DONE);
    expect(await peekArchive(header, TEST_PHRASE)).toEqual(DONE);
    expect(await peekArchive(header, OTHER_PHRASE)).toEqual(
      fail("wrong-phrase"),
    );
    expect(await read(file, { phrase: OTHER_PHRASE })).toEqual(
      fail("wrong-phrase"),
    );
  });

  it("calls any flipped bit of the header damage", async () => {
    const { file } = await writeSample();
    for (let bit = 0; bit < HEADER_BYTES * 8; bit += 1) {
      const source = sourceOf(flipped(file, bit >> 3, 1 << (bit % 8)));
      expect(await peekArchive(source, TEST_PHRASE)).toEqual(fail("damaged"));
    }
  });

  it.each(["", "PAPER", "%PDF-1.7 ".repeat(20)])(
    "knows that %j is not a backup",
    async (text) => {
      expect(await read(Buffer.from(text))).toEqual(fail("not-a-backup"));
    },
  );

  it("names a newer format", async () => {
    const { file } = await writeSample();
    expect(await read(fromTheFuture(file))).toEqual(fail("newer-format"));
  });

  it("meets a piece from another backup of the same vault", async () => {
    const ours = partsOf((await writeSample()).file);
    const theirs = partsOf((await writeSample()).file);
    for (const [index, part] of theirs.entries()) {
      expect(await read(Buffer.concat(ours.with(index, part)))).toEqual(
        fail("damaged"),
      );
    }
  });

  it("comes before a claimed length is read", async () => {
    const { file } = await writeSample();
    file.writeUInt32BE(2 ** 30, HEADER_BYTES + 1);
    const asked: number[] = [];
    const source = sourceOf(file);
    const watched = (offset: number, length: number) => {
      asked.push(length);
      return source.read(offset, length);
    };
    expect(
      await readArchive(
        { ...source, size: 2 ** 32, read: watched },
        { phrase: TEST_PHRASE },
      ),
    ).toEqual(fail("damaged"));
    expect(asked).toEqual([HEADER_BYTES, 5]);
  });

  it.each([
    [
      "a record without a title",
      { ...record("Bad"), title: JSON.parse("null") },
    ],
    [
      "an attachment of a terabyte",
      record("Huge", [attachment("huge", 2 ** 40)]),
    ],
  ])("meets %s, however well sealed", async (_, bad) => {
    const { file } = await writeSample({
      contents: { ...CONTENTS, records: [bad] },
      readAttachment: async () => null,
    });
    expect(await read(file)).toEqual(fail("damaged"));
  });
});

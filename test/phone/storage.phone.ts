import { describe, expect, it } from "@jest/globals";

import { excludeFromSystemBackup, files } from "../../src/device/files";
import { biometrics, secrets } from "../../src/device/key-store";
import { rows } from "../../src/device/rows";
import { fail, succeed } from "../../src/ports/result";
import { NoSpaceError } from "../../src/ports/storage";
import { database } from "./fakes/database";
import { disk, DOCUMENTS, storedPaths } from "./fakes/disk";
import { keychain } from "./fakes/keychain";
import { describeOn } from "./fakes/state";
import { system } from "./fakes/system";
import { watchPresence } from "./presence";

describe("rows", () => {
  it("reads back what was written, and null for a missing key", async () => {
    await rows.setMany({ a: "1", b: "2" });
    expect(await rows.getAllKeys()).toEqual(["a", "b"]);
    expect(await rows.getMany(["b", "c"])).toEqual({ b: "2", c: null });
  });

  it("applies writes in the order they were asked for", async () => {
    await Promise.all([rows.setMany({ a: "1" }), rows.removeMany(["a"])]);
    expect(await rows.getAllKeys()).toEqual([]);
  });

  it("names a full disk, and writes again once there is room", async () => {
    database.isFull = true;
    await expect(rows.setMany({ a: "1" })).rejects.toThrow(NoSpaceError);
    database.isFull = false;
    await rows.setMany({ b: "2" });
    expect(await rows.getAllKeys()).toEqual(["b"]);
  });

  it("does not blame the disk for another failure", async () => {
    const keys = Array.from({ length: 1000 }, (_, index) => `${index}`);
    await expect(rows.removeMany(keys)).rejects.toThrow("SQL variables");
  });
});

describe("files", () => {
  it("writes a file in pieces and reads any part of it", async () => {
    const sink = await files.create("one");
    await sink.write(Uint8Array.of(9, 1, 2, 9).subarray(1, 3));
    await sink.write(Uint8Array.of(3, 4));
    await sink.close();

    const source = await files.open("one");
    expect(source.size).toBe(4);
    expect(await source.read(2, 10)).toEqual(Uint8Array.of(3, 4));
    expect(await source.read(0, 2)).toEqual(Uint8Array.of(1, 2));
    await source.close();
    await expect(source.read(0, 1)).rejects.toThrow("closed");
    expect(storedPaths()).toEqual([`${DOCUMENTS}/vault/one`]);
    expect(disk.openHandles).toBe(0);
  });

  it("never overwrites a file or opens a missing one", async () => {
    await files.create("one");
    await expect(files.create("one")).rejects.toThrow("already exists");
    await expect(files.open("two")).rejects.toThrow("ENOENT");
  });

  it("lists and removes, also before the folder exists", async () => {
    await files.remove("one");
    expect(await files.list()).toEqual([]);
    await files.create("one");
    await files.create("two");
    await files.remove("one");
    expect(await files.list()).toEqual(["two"]);
  });

  it("names a disk that fills up during a write", async () => {
    disk.freeBytes = 2_000_000;
    const sink = await files.create("one");
    await expect(sink.write(new Uint8Array(3_000_000))).rejects.toThrow(
      NoSpaceError,
    );
  });

  it("names a disk too full to start a file", async () => {
    await files.create("one");
    disk.freeBytes = 0;
    await expect(files.create("two")).rejects.toThrow(NoSpaceError);
  });

  describeOn("ios", () => {
    it("keeps the files and the database out of backups", async () => {
      await excludeFromSystemBackup();
      expect(system.excludedFromBackup).toEqual([
        `${DOCUMENTS}/vault/`,
        DOCUMENTS.replace("Documents", "Library/Application%20Support/"),
      ]);
    });
  });
});

describe("secrets", () => {
  it("keeps a value on this phone only", async () => {
    await secrets.set("device", "abc");
    expect(await secrets.get("device")).toBe("abc");
    expect([...keychain.items.values()]).toMatchObject([
      { leavesInBackups: false, fingers: null },
    ]);
  });

  it("tells a missing value from a key store that is failing", async () => {
    expect(await secrets.get("device")).toBeNull();
    keychain.isFaulty = true;
    await expect(secrets.get("device")).rejects.toThrow("not allowed");
  });

  it("notices a deletion that did not happen", async () => {
    await secrets.set("device", "abc");
    keychain.ignoresDeletes = true;
    await expect(secrets.remove("device")).rejects.toThrow("kept an entry");
  });
});

describe("biometrics", () => {
  it("releases a value to a finger without seeming to leave the app", async () => {
    const presence = watchPresence();
    await biometrics.set("key", "abc");
    expect(await biometrics.get("key")).toEqual(succeed("abc"));
    expect(presence).toContain("active");
    expect(presence).not.toContain("background");
  });

  it("is refused when the user backs out of the prompt", async () => {
    await biometrics.set("key", "abc");
    keychain.acceptsFinger = false;
    expect(await biometrics.get("key")).toEqual(fail("refused"));
  });

  it("is gone once a finger is added, and can be set up again", async () => {
    await biometrics.set("key", "abc");
    keychain.fingers = "thumb and index";
    expect(await biometrics.get("key")).toEqual(fail("gone"));
    await biometrics.set("key", "def");
    expect(await biometrics.get("key")).toEqual(succeed("def"));
  });
});

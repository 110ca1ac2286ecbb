import { describe, expect, it } from "@jest/globals";
import { render, screen } from "@testing-library/react-native";

import { valueOf } from "../../dev/expect";
import { outbox } from "../../src/device/outbox";
import { pdf } from "../../src/device/pdf";
import { pickedFileOf } from "../../src/device/picked-file";
import { createPickers } from "../../src/device/pickers";
import { printer } from "../../src/device/printer";
import type { OutgoingFile } from "../../src/ports/documents";
import { fail } from "../../src/ports/result";
import { NoSpaceError } from "../../src/ports/storage";
import { user } from "./fakes/app-state";
import {
  CACHE,
  disk,
  DOCUMENTS,
  IOS_INBOX,
  putFile,
  storedPaths,
} from "./fakes/disk";
import { JPEG, pdfOf, renderer, sheets } from "./fakes/sheets";
import { describeOn, IS_ANDROID, settle } from "./fakes/state";
import { system } from "./fakes/system";
import { watchPresence } from "./presence";

const pickers = createPickers(pickedFileOf);
const BEHIND_SHEET = [IS_ANDROID ? "errand" : "inactive", "active"];
const A4 = { width: 595, height: 842 };

async function outgoing(name = "Vault export.csv"): Promise<OutgoingFile> {
  const file = await outbox.create(name, "text/csv");
  await file.sink.write(Uint8Array.of(1, 2, 3));
  await file.sink.close();
  return file;
}

function sharedNames(): string[] {
  return sheets.shared.map(({ uri }) =>
    decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1)),
  );
}

describe("pickers", () => {
  it("gives a HEIC photo as a JPEG and leaves no copy", async () => {
    const photo = valueOf(await pickers.pickPhoto());
    expect(await photo.bytes()).toEqual(JPEG);
    expect(photo).toMatchObject({ name: "IMG_0042.jpg", size: JPEG.length });
    await photo.discard();
    expect(storedPaths()).toEqual([]);
  });

  it("reads a document in pieces and keeps only the user's original", async () => {
    const picked = valueOf(await pickers.pickAnyFile());
    const source = await picked.open();
    await outbox.sweep();
    expect(picked.name).toBe("Bank letter.pdf");
    expect(await source.read(1, 3)).toEqual(pdfOf(2).slice(1, 4));
    expect(await picked.bytes()).toEqual(pdfOf(2));
    await picked.discard();
    expect(storedPaths()).toEqual(
      IS_ANDROID ? ["content://downloads/document/msf:42"] : [],
    );
  });

  it("does not count a picker as leaving the app", async () => {
    const presence = watchPresence();
    sheets.backsOut = true;
    expect(await pickers.pickPdf()).toEqual(fail("cancelled"));
    expect(presence).toEqual(BEHIND_SHEET);
  });

  it("opens once for a double tap", async () => {
    const results = await Promise.all([
      pickers.takePhoto(),
      pickers.takePhoto(),
    ]);
    expect(results).toMatchObject([{ ok: true }, { reason: "cancelled" }]);
  });

  it("says when the camera is refused", async () => {
    sheets.allowsCamera = false;
    expect(await pickers.takePhoto()).toEqual(fail("permission-refused"));
  });

  it("says when the system cannot hand a file over", async () => {
    user.inSheet = () => Promise.reject(new Error("Failed to read"));
    expect(await pickers.pickPhoto()).toEqual(fail("unreadable"));
  });
});

describe("outbox", () => {
  it("shares a file whole although a lock sweeps meanwhile", async () => {
    const presence = watchPresence();
    user.inSheet = () => outbox.sweep();
    await (await outgoing()).share();
    expect(sheets.shared).toMatchObject([
      { bytes: Uint8Array.of(1, 2, 3), mimeType: "text/csv" },
    ]);
    expect(sharedNames()).toEqual(["Vault export.csv"]);
    expect(presence).toEqual(BEHIND_SHEET);
  });

  it.each([
    ["../../scan [1].pdf", "_._.._scan _1_.pdf"],
    ["Adébáyọ̀ ₦.pdf", "Adébáyọ̀ ₦.pdf"],
    [`${"a".repeat(300)}.pdf`, `${"a".repeat(56)}.pdf`],
    ["", "File"],
  ])("makes the name %# safe", async (name, safe) => {
    await (await outgoing(name)).share();
    expect(sharedNames()).toEqual([safe]);
  });

  it("leaves nothing of a file that is discarded half written", async () => {
    const file = await outbox.create("a.csv", "text/csv");
    await file.sink.write(Uint8Array.of(1));
    await file.discard();
    expect(storedPaths()).toEqual([]);
    expect(disk.openHandles).toBe(0);
  });

  it("deletes a file whose sheet would not open", async () => {
    sheets.isOpen = true;
    await expect((await outgoing()).share()).rejects.toThrow("in progress");
    expect(storedPaths()).toEqual([]);
  });

  describeOn("ios", () => {
    it("deletes a file as soon as its sheet closes", async () => {
      await (await outgoing()).share();
      expect(storedPaths()).toEqual([]);
    });
  });

  describeOn("android", () => {
    it("gives the receiving app ten minutes to read", async () => {
      const file = await outgoing();
      await file.share();
      await file.discard();
      system.elapsedMs += 599_000;
      await outbox.sweep();
      expect(storedPaths()).toHaveLength(1);
      expect([...system.deletions.values()]).toEqual([600]);

      system.elapsedMs += 1000;
      await outbox.sweep();
      expect(storedPaths()).toEqual([]);
    });
  });
});

describe("the sweeper", () => {
  it("deletes what any library left, and nothing else", async () => {
    for (const folder of [
      "Camera",
      "DocumentPicker",
      "ImagePicker",
      "Print",
      "share/x",
      "view/y",
    ]) {
      putFile(`${CACHE}/${folder}/left`, JPEG);
    }
    if (!IS_ANDROID) putFile(`${IOS_INBOX}/left`, JPEG);
    const kept = [`${DOCUMENTS}/vault/sealed`, `${CACHE}/font.ttf`];
    for (const path of kept) putFile(path, JPEG);
    await outbox.sweep();
    expect(storedPaths()).toEqual(kept);
  });

  it("goes on past a file that will not go, then reports it", async () => {
    const stuck = putFile(`${CACHE}/Print/stuck`, JPEG);
    putFile(`${CACHE}/Print/next`, JPEG);
    disk.undeletable.add(stuck);
    await expect(outbox.sweep()).rejects.toThrow("Unable to delete");
    expect(storedPaths()).toEqual([stuck]);
  });
});

describe("printer", () => {
  it("prints on A4 with no file, and takes backing out as normal", async () => {
    const presence = watchPresence();
    sheets.backsOut = true;
    await printer.print("<p>words</p>");
    await settle();
    expect(sheets.printed).toEqual([{ html: "<p>words</p>", ...A4 }]);
    expect(storedPaths()).toEqual([]);
    expect(presence).toEqual(BEHIND_SHEET);
  });

  it("reports a page that could not be made", async () => {
    await expect(printer.print("<broken>")).rejects.toThrow(
      "could not be rendered",
    );
  });

  it("shares a PDF under its name and deletes the library's copy", async () => {
    await printer.sharePdf("words", "Recovery phrase.pdf");
    expect(sheets.printed).toMatchObject([A4]);
    expect(sheets.shared).toMatchObject([{ bytes: pdfOf(1, "words") }]);
    expect(sharedNames()).toEqual(["Recovery phrase.pdf"]);
    expect(storedPaths().join()).not.toContain("/Print/");
  });
});

describe("pdf", () => {
  it("shows pages from a file that lasts until it is closed", async () => {
    const opened = valueOf(await pdf.open(pdfOf(2)));
    expect(opened.pageRatios).toEqual([0.75, 0.75]);
    render(<opened.Page index={1} width={300} height={400} />);
    expect(screen.root.props).toMatchObject({ page: 1 });
    expect(storedPaths()).toEqual([`file://${screen.root.props.source}`]);
    await opened.close();
    expect(storedPaths()).toEqual([]);
  });

  it("loses its file to a lock, and still closes", async () => {
    const opened = valueOf(await pdf.open(pdfOf(1)));
    await outbox.sweep();
    expect(storedPaths()).toEqual([]);
    await opened.close();
  });

  it.each([
    ["a password", pdfOf(1, "/Encrypt 9 0 R /Size 9"), "password-protected"],
    ["no pages", pdfOf(0), "damaged"],
    ["no sense", JPEG, "damaged"],
  ])("refuses a file with %s and leaves no copy", async (_, bytes, reason) => {
    expect(await pdf.open(bytes)).toEqual(fail(reason));
    expect(renderer.hasCrashed).toBe(false);
    expect(storedPaths()).toEqual([]);
  });

  it("leaves no part of a file that did not fit", async () => {
    disk.freeBytes = 5;
    await expect(pdf.open(pdfOf(1))).rejects.toThrow(NoSpaceError);
    expect(storedPaths()).toEqual([]);
  });
});

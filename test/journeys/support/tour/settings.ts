import { withFilesStalled } from "../disk";
import { DAY } from "../time";
import type { Leg } from "./leg";

const SHEET = [
  "Name,Account number,Card no.,Expiry date",
  "Adébáyọ̀ savings,0123456789,5.06E+18,03/04/2031",
  "Slipped row,1,2,3,4",
].join("\n");

export const settings: Leg = async (app, stop) => {
  await app.start("sample");
  await app.openTab("Settings");
  await stop("Settings", app.heading("Settings"));
  await app.press("Change PIN");
  await stop("Change PIN", app.heading("Enter your PIN"));
  await app.press("Back", "Print phrase PDF");
  await app.typePin();
  await stop("Phrase", app.button("Print"));
  await app.press("Back", "Delete vault");
  await stop("Delete vault", app.button("Back up first"));

  await app.press("Back", /^Recently deleted/);
  await stop("Bin", app.button("Empty"));
  await app.row("Old flat meter").click();
  await stop("Bin sheet", app.button("Restore record"));
  await app.press("Delete for good");
  await stop("Delete for good", app.heading(/for good\?$/));
  await app.press("Delete for good");
  await stop("Bin, empty", app.text(/^Nothing here/));
};

export const backups: Leg = async (app, stop) => {
  const choose = (buffer: Buffer) =>
    app.phone.pick({ name: "vault.papertin", buffer }, () =>
      app.press("Choose backup file"),
    );
  await app.start("sample");
  await app.openTab("Settings");
  await app.row("Back up").click();
  await stop("Back up", app.button("Back up now"));
  const { buffer } = await app.phone.receive(() =>
    withFilesStalled(app, async () => {
      await app.press("Back up now");
      await stop("Back up, busy", app.role("progressbar"));
    }),
  );
  await stop("Back up, done", app.button("Done"));

  await app.press("Check a backup");
  await choose(Buffer.from(SHEET));
  await stop("Check, wrong file", app.role("alert"));
  await choose(buffer);
  await app.typePhrase();
  await stop("Check, the phrase", app.heading("Enter your 12 words"));
  await app.press("Continue");
  await stop("Check, passed", app.heading("This backup works"));
};

export const transfer: Leg = async (app, stop) => {
  const choose = (buffer: Buffer) =>
    app.phone.pick({ name: "family papers.csv", buffer }, () =>
      app.press("Choose file"),
    );
  await app.start();
  await app.openTab("Settings");
  await app.press("Import");
  await choose(Buffer.from("Adé,1", "latin1"));
  await stop("Import, refused", app.role("alert"));
  await choose(Buffer.from(SHEET));
  await stop("Import preview", app.heading("Check, then import"));
  await app.press("Name: Title");
  await stop("Column sheet", app.role("dialog"));
  await app.press("Cancel", /^Cannot be taken/);
  await stop("Entries not taken", app.heading("Cannot be taken"));
  await app.press("Back", "Import 1 record");
  await stop("Import, done", app.button("Undo import"));

  await app.press("Done", "Export CSV");
  await stop("Export", app.heading("This file is unencrypted"));
  await app.press("Continue");
  await app.phone.receive(() => app.typePin());
  await stop("Export, done", app.button("Done"));
};

export const subscription: Leg = async (app, stop) => {
  await app.start();
  await app.openTab("Settings");
  await app.press(/^Free trial/);
  await stop("Paywall, in the trial", app.button("Restore purchase"));
  await app.phone.control("changeDate", 8 * DAY);
  await app.phone.control("setConditions", { isStoreFailing: true });
  await app.launch();
  await app.unlock();
  await app.press("Choose monthly plan");
  await stop("Paywall, purchase refused", app.role("alert"));
  await app.press("Close");
  await app.openTab("Settings");
  await stop("Settings, read-only", app.button("Delete vault"));
  await app.phone.control("setPlan", "annual");
  await app.press(/^Annual plan/);
  await stop("Paywall, subscribed", app.button("Close"));
};

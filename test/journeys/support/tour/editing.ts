import { letterPdf } from "../../../../dev/sample-files";
import { withFilesStalled } from "../disk";
import { drawCard } from "../pictures";
import type { Leg } from "./leg";

export const editor: Leg = async (app, stop) => {
  const choosePdf = (buffer: Buffer) =>
    app.phone.pick(
      { name: "Letter.pdf", mimeType: "application/pdf", buffer },
      () => app.press("Choose PDF"),
    );
  await app.start([{ title: "Savings", owner: "Mum" }]);
  await app.phone.control("setConditions", { refusesNotifications: true });
  await app.press("New record");
  await app.fill({
    "Account number": "2081147730",
    BVN: "2221234567",
    Title: "Holiday savings",
  });
  await stop("Editor, with a warning", app.text(/^A BVN has 11 digits/));
  await app.press(/^Category: /);
  await stop("Category sheet", app.role("dialog"));
  await app.press("Cancel", "Options for BVN");
  await stop("Field menu", app.role("dialog"));
  await app.press("Rename or change type");
  await stop("Naming a field", app.button("Done"));

  await app.press("Done", "Add attachment");
  await stop("Attachment sheet", app.role("dialog"));
  await withFilesStalled(app, async () => {
    await choosePdf(Buffer.from(letterPdf()));
    await stop("Attaching", app.text(/^Adding attachment/));
  });
  await app.press("Add attachment");
  await choosePdf(Buffer.from("Plain text"));
  await stop("Attachment refused", app.role("alert"));

  await app.press(/^Belongs to/, /^Add reminder/);
  await stop("Reminder, alerts refused", app.button("Open settings"));
  await app.press("Add link", "Add one-time code");
  await app.fill({
    "Link 1 address": "ftp://example.com",
    "Setup key": "JBSWY3DPEHPK3PXP",
  });
  await app.press("Save");
  await stop("Editor, with an error", app.text("Enter a web address"));
  await app.press("Close");
  await stop("Discard changes", app.role("dialog"));
};

export const scanners: Leg = async (app, stop) => {
  await app.start();
  await app.press("New record", "Scan card");
  await stop("Camera refused", app.heading("Camera access is off"));
  await app.phone.showToCamera(drawCard({ number: "", expiry: "" }));
  await app.press("Close", "Scan card");
  await stop("Card scanner", app.role("img", "Guide frame"));
  await app.press("Close", "Add one-time code", "Scan QR code");
  await stop("QR scanner", app.role("img", "Guide frame"));
};

export const categories: Leg = async (app, stop) => {
  await app.start([{ title: "Savings" }]);
  await app.press("New category", "Add field", "Save");
  await stop("Category editor, no name", app.text("Enter a name"));
  await app.fill({ Name: "School", "Field 1 label": "Student number" });
  await stop("Category editor", app.button("Add field"));
  await app.press("Save", "Banking, 1 record", "Category options");
  await stop("Category options", app.role("dialog"));
  await app.press("Delete category");
  await stop("Delete category", app.button("Move 1 record"));
  await app.press("Move 1 record");
  await stop("Move records", app.button("Vehicles"));
};

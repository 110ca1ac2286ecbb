import { letterPdf } from "../../../../dev/sample-files";
import type { RecordSeed } from "../../../../dev/seed";
import { NAME_MAX } from "../../../../src/rules/category";
import { TITLE_MAX } from "../../../../src/rules/record";
import { morningIn } from "../time";
import type { Leg } from "./leg";

const TITLE = "".padEnd(TITLE_MAX, "Ìwé ẹ̀rí Ọláolúwa na akwụkwọ ọmụmụ Ṅkechị ");
const CATEGORY = "".padEnd(NAME_MAX, "Àwọn ìwé ẹbí na akwụkwọ ezinụlọ ");

const paper = (title: string, owner: string): RecordSeed => ({
  title,
  owner,
  fields: {
    [CATEGORY]: { value: title, isPinned: true },
    "Expiry date": morningIn(9).slice(0, 10),
  },
  otpSecret: "JBSWY3DPEHPK3PXP",
  reminders: [{ title, fireAt: morningIn(3), repeat: "monthly" }],
  attachments: { [`${title}.pdf`]: letterPdf().slice(0, 40) },
});

/** The longest names allowed, in Yoruba and Igbo letters and with no space. */
export const longNames: Leg = async (app, stop) => {
  await app.start([
    paper(TITLE, "Olúwadámilọ́lá Adéyẹmí"),
    paper("W".repeat(TITLE_MAX), "Chịnọnsọ"),
    { title: "Bare" },
  ]);
  await app.press(/^Banking, /, "Category options", "Edit category");
  await app.fill({ Name: CATEGORY });
  await app.press("Save");
  await stop("Long category", app.heading(CATEGORY));
  await app.row("Bare").click();
  await stop("Record, empty", app.button("Add details"));
  await app.press("Back");
  await app.row(TITLE).click();
  await stop("Long record", app.button("Edit record"));
  await app.press(`${CATEGORY}: ${TITLE}`);
  await stop("Long large field", app.button("Unpin"));
  await app.press("Close", /\.pdf/);
  await stop("Attachment, damaged", app.role("alert"));
  await app.press("Back", "Edit record");
  await stop("Long editor", app.button("Save"));
  await app.press("Close", "Back", "Back");
  await stop("Long Home", app.heading("Pinned"));
  for (const tab of ["Codes", "Reminders"] as const) {
    await app.openTab(tab);
    await stop(`Long ${tab}`, app.heading(tab));
  }
};

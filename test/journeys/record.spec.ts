import { letterPdf } from "../../dev/sample-files";
import { expect, test } from "./support/test";

const ACCOUNT = {
  title: "GTBank current",
  fields: {
    "Account name": "Folásadé Adéyẹmí",
    "Account number": "0123456785",
    BVN: "22212345678",
    CVV: { value: "737", type: "cvv" },
  },
  links: [{ label: "My bank", url: "https://login.example.net/bank" }],
} as const;

test("bank details are sent without the BVN, and the CVV is never offered", async ({
  app,
}) => {
  await app.start([ACCOUNT]);
  await app.openRecord(ACCOUNT.title);
  await app.press("Share details");
  await expect(app.role("checkbox", /^BVN/)).not.toBeChecked();
  await expect(app.role("checkbox", /^CVV/)).toHaveCount(0);
  await app.press("Share");
  await expect
    .poll(() => app.phone.control("sharedText"))
    .toBe(
      "GTBank current\nAccount name: Folásadé Adéyẹmí\nAccount number: 0123456785",
    );
});

test("a field opens large and grouped, and a secret waits for the eye", async ({
  app,
  page,
}) => {
  await app.start([ACCOUNT]);
  await app.openRecord(ACCOUNT.title);
  await app.press("Account number: 0 1 2, 3 4 5, 6 7 8 5");
  await expect(app.text("012 345 6785")).toHaveCSS("font-size", "44px");
  await app.press("Copy");
  await expect.poll(() => app.phone.clipboard()).toBe("0123456785");

  await app.press("Close", "BVN: hidden");
  await expect(app.button("Show")).toBeVisible();
  expect(await page.locator("body").textContent()).not.toContain("222");
  await app.press("Show");
  await expect(app.text(/^222[\d ]+678$/)).toBeVisible();
});

test("a link names its real host, and opens only once confirmed", async ({
  app,
  page,
}) => {
  const opened = [];
  await page.exposeFunction("noteOpened", (url) => opened.push(url));
  await page.addInitScript("window.open = (url) => void noteOpened(url)");
  await app.start([ACCOUNT]);
  await app.openRecord(ACCOUNT.title);

  await app.row("My bank").click();
  await expect(app.role("dialog", "Open login.example.net?")).toBeVisible();
  await app.press("Cancel");
  await app.row("My bank").click();
  await app.press("Open link");
  await expect.poll(() => opened).toEqual([ACCOUNT.links[0].url]);
});

test("a PDF is read page by page, zoomed, shared unchanged and removed", async ({
  app,
}) => {
  const letter = letterPdf();
  await app.start([{ title: "Letter", attachments: { "bank.pdf": letter } }]);
  await app.openRecord("Letter");
  await app.row("bank.pdf").click();
  await expect(app.role("img", "Page 2")).toBeVisible();

  const width = async () =>
    (await app.role("img", "Page 1").boundingBox()).width;
  const unzoomed = await width();
  await app.press("Zoom in", "Zoom in");
  await expect.poll(width).toBe(unzoomed * 2);

  const shared = await app.phone.receive(() => app.press("Share attachment"));
  expect(shared).toEqual({ name: "bank.pdf", buffer: Buffer.from(letter) });

  await app.press("Remove attachment", "Remove");
  await expect(app.text("Attachment removed")).toBeVisible();
  await expect(app.row("bank.pdf")).toHaveCount(0);
});

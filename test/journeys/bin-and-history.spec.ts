import { expect, test } from "./support/test";

const DAY_MS = 86_400_000;

test("the bin counts the days, restores, deletes for good and empties", async ({
  app,
}) => {
  const all = ["Current", "Loan", "Old card", "Savings"];
  await app.start(all.map((title) => ({ title })));
  await app.row("Banking").click();
  for (const title of all) {
    await app.row(title).click();
    await app.press("Delete record");
    await expect(app.text(title)).toBeHidden();
  }
  await app.phone.control("passTime", 2 * DAY_MS + 120_000);
  await app.launch();
  await app.unlock();
  await app.openTab("Settings");
  await app.row("Recently deleted").click();
  await expect(app.text("28 days left")).toHaveCount(4);

  await app.row("Savings").click();
  await app.press("Restore record");
  await expect(app.text("Record restored")).toBeVisible();
  await app.press("Empty", "Cancel");
  await expect(app.text("28 days left")).toHaveCount(3);
  await app.row("Loan").click();
  await app.press("Delete for good");
  await expect(app.heading("Delete “Loan” for good?")).toBeVisible();
  await app.press("Delete for good");
  await expect(app.text("Loan")).toBeHidden();

  await app.press("Empty");
  await expect(app.heading("Delete 2 records for good?")).toBeVisible();
  await app.press("Delete for good");
  await expect(app.text(/^Nothing here/)).toBeVisible();
  expect(await app.storedTitles()).toEqual(["Savings"]);
});

test("history names what changed, masks secrets and restores a version", async ({
  app,
}) => {
  const fields = {
    Passcode: { type: "secret", value: "first-secret" },
  } as const;
  await app.start([{ title: "Savings", fields }]);
  await app.openRecord("Savings");
  await app.press("Edit record");
  await app.fill({ Passcode: "second-secret", Notes: "Changed at the branch" });
  await app.save();

  await app.row("History").click();
  await app.row("The next edit changed Passcode; added Notes").click();
  await expect(
    app.text(/^Restoring will change Passcode; remove Notes/),
  ).toBeVisible();
  expect(await app.page.content()).not.toContain("first-secret");
  await app.press("Show Passcode");
  await expect(app.text("first-secret")).toBeVisible();

  await app.press("Restore version");
  await expect(app.text("Version restored")).toBeVisible();
  const { records } = await app.phone.control("snapshot");
  expect(records).toMatchObject([
    { notes: "", fields: [{ value: "first-secret" }] },
  ]);
  await app.row("History").click();
  await expect(
    app.text("The next edit changed Passcode; removed Notes"),
  ).toBeVisible();
});

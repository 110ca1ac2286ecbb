import { expect, test } from "./support/test";

test("a full disk keeps both the stored record and what was typed", async ({
  app,
}) => {
  await app.start([{ title: "GTBank", notes: "As stored" }]);
  await app.openRecord("GTBank");
  await app.press("Edit record");
  await app.phone.control("setConditions", { isDiskFull: true });
  await app.fill({ Notes: "As typed" });
  await app.press("Save");

  await expect(app.text(/^This phone is full/).first()).toBeVisible();
  await expect(app.input("Notes")).toHaveValue("As typed");
  const { records } = await app.phone.control("snapshot");
  expect(records).toMatchObject([{ notes: "As stored" }]);

  await app.phone.control("setConditions", { isDiskFull: false });
  await app.save();
  await app.launch();
  await app.unlock();
  await app.openRecord("GTBank");
  await expect(app.text("As typed")).toBeVisible();
});

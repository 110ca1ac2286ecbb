import { expect, test } from "./support/test";
import { DAY } from "./support/time";

test("a refused purchase says so and changes nothing; a good one allows editing", async ({
  app,
}) => {
  await app.start();
  await app.phone.stayAway(8 * DAY);
  await app.unlock();
  await app.press("Restore purchase");
  await expect(app.text(/no .*subscription/i)).toBeVisible();

  await app.phone.control("setConditions", { isStoreFailing: true });
  await app.press("Choose monthly plan");
  await expect(app.text(/^The store refused/)).toBeVisible();
  const { entitlement } = await app.phone.control("snapshot");
  expect(entitlement).toMatchObject({ status: "expired", plan: null });

  await app.phone.control("setConditions", { isStoreFailing: false });
  await app.press("Choose annual plan");
  await app.addRecord("Paid for");

  await app.launch();
  await app.unlock();
  await app.openTab("Settings");
  await expect(app.text("Annual plan")).toBeVisible();
});

test("with the store unreachable, the last check is trusted for seven days", async ({
  app,
}) => {
  await app.start();
  await app.phone.control("setPlan", "annual");
  await app.phone.stayAway(30 * DAY);
  await app.unlock();
  await expect(app.button("New record")).toBeVisible();

  await app.phone.control("setConditions", { isStoreFailing: true });
  await app.phone.stayAway(6.9 * DAY);
  await app.unlock();
  await app.addRecord("Still trusted");

  await app.phone.stayAway(0.2 * DAY);
  await app.unlock();
  await app.press("Close", "Edit record");
  await expect(app.button("Restore purchase")).toBeVisible();

  await app.phone.control("setConditions", { isStoreFailing: false });
  await app.phone.stayAway(0);
  await app.press("Edit record");
  await expect(app.input("Title")).toHaveValue("Still trusted");
});

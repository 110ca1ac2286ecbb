import { expect, test } from "./support/test";
import { DAY, MINUTE, SECOND } from "./support/time";

test("the vault locks once the chosen delay has passed in the background", async ({
  app,
}) => {
  await app.start();
  await app.phone.stayAway(45 * SECOND);
  await app.openTab("Settings");
  await app.phone.stayAway(MINUTE);
  await app.unlock();

  await app.openTab("Settings");
  await app.role("radio", "5 min").click();
  await expect(app.role("radio", "5 min")).toBeChecked();
  await app.phone.stayAway(4 * MINUTE);
  await app.openTab("Home");
  await app.phone.stayAway(5 * MINUTE);
  await app.unlock();

  await app.openTab("Settings");
  await app.role("radio", "Immediate").click();
  await expect(app.role("radio", "Immediate")).toBeChecked();
  await app.phone.stayAway(0);
  await app.expectLocked();
});

test("setting the date back does not hide time spent away", async ({ app }) => {
  await app.start();
  await app.phone.leave();
  await app.phone.control("passTime", DAY);
  await app.phone.control("changeDate", -DAY);
  await app.phone.comeBack();
  await app.expectLocked();
});

test("no dialog, toast, viewer or shown secret outlives a lock", async ({
  app,
  page,
}) => {
  const overlays = [
    { opener: app.row("Internet banking"), shown: app.role("dialog") },
    {
      opener: app.button("Copy BVN"),
      shown: app.text("Clipboard clears in 40 s"),
    },
    { opener: app.row("Account letter.pdf"), shown: page.locator("canvas") },
    { opener: app.button("Show BVN"), shown: app.button("Hide BVN") },
  ];
  await app.start("sample");
  await app.openRecord("GTBank current");
  for (const { opener, shown } of overlays) {
    await opener.click();
    await expect(shown.first()).toBeVisible();

    await app.phone.stayAway(MINUTE);
    await app.expectLocked();
    // Counted without waiting, since a toast would also go by itself.
    expect(await shown.count()).toBe(0);
    expect(await page.content()).not.toMatch(/gtbank/i);

    await app.unlock();
    expect(await shown.count()).toBe(0);
  }
});

import type { RecordSeed } from "../../dev/seed";
import { spoilPages } from "./support/disk";
import { expect, test } from "./support/test";
import { DAY } from "./support/time";

const METER: RecordSeed = {
  title: "Home meter",
  category: "Electricity",
  fields: { "Meter number": "0412 3456 789" },
};

const BANK: RecordSeed = {
  title: "GTBank current",
  owner: "Ọlá",
  fields: { BVN: { value: "22233344455", isPinned: true } },
};

test("a pinned meter number is one tap away after unlock", async ({ app }) => {
  await app.start([METER, BANK]);
  await app.openRecord("Home meter", "Electricity");
  await app.press(/^Meter number: /, "Pin to Home");
  await expect(app.button("Unpin")).toBeVisible();

  await app.launch();
  await app.unlock();
  await app.press("Copy Meter number");
  await expect.poll(() => app.phone.clipboard()).toBe("04123456789");

  await test.step("a pinned secret is masked, and again after leaving", async () => {
    await expect(app.button(/BVN: hidden$/)).toBeVisible();
    await app.press("Show BVN");
    await expect(app.text("2223 3344 455")).toBeVisible();
    await app.openTab("Codes");
    await app.openTab("Home");
    await expect(app.button(/BVN: hidden$/)).toBeVisible();
  });
});

test("search finds titles, labels, numbers and names, but no secret", async ({
  app,
}) => {
  await app.start([METER, BANK]);
  const search = app.input("Search records");
  for (const [query, { title }] of [
    ["meter HOME", METER],
    ["bvn", BANK],
    ["04123 456", METER],
    ["ola", BANK],
  ] as const) {
    await search.fill(query);
    await expect(app.row(title)).toBeVisible();
    await expect(app.text("1 result")).toBeVisible();
  }

  await app.press("Clear search");
  await app.openTab("Codes");
  await app.openTab("Home");
  await expect(app.button("Electricity, 1 record")).toBeVisible();
  await search.pressSequentially("22233344455");
  await expect(search).toBeFocused();
  await expect(app.text("0 results")).toBeVisible();
});

test("Home and Reminders follow a renewal as the days pass", async ({
  app,
  page,
}) => {
  await page.clock.install({ time: new Date("2027-01-07T12:00:00Z") });
  await app.start([
    {
      title: "Corolla",
      category: "Vehicles",
      fields: { "Expiry date": "2027-01-14" },
      reminders: [
        { title: "Renew licence", fireAt: "2027-01-12T09:00", repeat: "none" },
        { title: "Service", fireAt: "2027-03-01T09:00", repeat: "yearly" },
      ],
    },
  ]);
  await expect(app.row("Renew licence")).toContainText("In 5 days");
  await expect(app.row("Corolla")).toContainText("Expires 14 Jan");
  await expect(app.row("Service")).toBeHidden();
  await expect(app.button("Back up now")).toBeHidden();

  await app.press("See all");
  await expect(app.row("Service")).toContainText("1 Mar, 09:00 · yearly");
  await app.press("Allow notifications");
  await expect(app.text(/^Notifications are off/)).toBeHidden();
  await app.row("Service").click();
  await expect(app.heading("Corolla")).toBeVisible();

  await app.phone.control("setPlan", "annual");
  await app.phone.control("passTime", 4 * DAY);
  await app.phone.control("setPlan", "annual");
  await app.phone.stayAway(4 * DAY);
  await app.unlock();
  await app.press("Back");
  await app.openTab("Home");
  await expect(app.row("Renew licence")).toContainText("3 days ago");
  await expect(app.row("Corolla")).toContainText("Expired");
  await expect(app.button("Back up now")).toBeVisible();
});

test("the Codes tab draws only the codes in view, and keeps them live", async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(1_800_000_015_000);
  await app.start(
    Array.from({ length: 200 }, (_, index) => ({
      title: `Service ${index + 1}`,
      otpSecret: "JBSWY3DPEHPK3PXP",
    })),
  );
  await app.openTab("Codes");
  await expect(app.row("Service 1")).toContainText("309 848");
  expect(await app.text("309 848").count()).toBeLessThan(40);

  await app.fill({ "Search codes": "200" });
  await app.press("Copy code for Service 200");
  await expect.poll(() => app.phone.clipboard()).toBe("309848");

  await page.clock.setFixedTime(1_800_000_030_000);
  await expect(app.row("Service 200")).not.toContainText("309 848");
});

test("Home offers to repair a damaged page, and its records return", async ({
  app,
}) => {
  await app.start([METER, BANK]);
  await spoilPages(app);
  await expect(app.role("alert")).toContainText("could not be read");
  await expect(app.text("No records yet — add your first")).toBeHidden();
  await app.press("Repair");
  await expect(app.text("2 records brought back")).toBeVisible();
  await expect(app.button("Electricity, 1 record")).toBeVisible();
  await expect(app.button("Repair")).toBeHidden();
});

import { expect, test } from "./support/test";
import { DAY, morningIn } from "./support/time";

test("a notification holds only its title, and a tap opens its record after unlock", async ({
  app,
}) => {
  const pending = () => app.phone.control("pendingAlerts");
  await app.start([
    {
      title: "GTBank",
      fields: { BIC: "GTBINGLA" },
      reminders: [
        { title: "Visit the branch", fireAt: morningIn(2), repeat: "none" },
      ],
    },
  ]);
  await expect.poll(pending).toMatchObject([{ title: "Visit the branch" }]);

  await app.launch();
  const [alert] = await pending();
  expect(JSON.stringify(alert)).not.toContain("GTB");
  await app.phone.control("passTime", 3 * DAY);
  await app.phone.control("tapAlert", alert!);
  await app.unlock();
  await expect(app.heading("GTBank")).toBeVisible();
});

test("reminders beyond the phone's limit are scheduled as earlier ones pass", async ({
  app,
}) => {
  const titles = async () =>
    (await app.phone.control("pendingAlerts")).map(({ title }) => title);
  const bills = Array.from({ length: 70 }, (_, index) => `Bill ${index + 1}`);
  await app.start(
    bills.map((title, index) => ({
      title,
      reminders: [{ title, fireAt: morningIn(index + 2), repeat: "none" }],
    })),
  );
  await expect.poll(titles).toEqual(bills.slice(0, 60));

  await app.phone.stayAway(20 * DAY);
  await app.unlock();
  await expect.poll(titles).toContain("Bill 70");
});

import type { App } from "./support/app";
import { expect, test } from "./support/test";

async function savedRecord(app: App) {
  const { records } = await app.phone.control("snapshot");
  expect(records).toHaveLength(1);
  return records[0]!;
}

test("fields keep what was typed while forms, names and order change", async ({
  app,
}) => {
  await app.start();
  await app.press("New record");
  await app.fill({
    Title: "Savings",
    BVN: "2221234567",
    "Account number": "0000014578",
  });
  await expect(app.text("A BVN has 11 digits; this has 10.")).toBeVisible();

  await app.role("radio", "Nigerian account").click();
  await app.input("Bank").fill("fir");
  await app.press("First Bank");
  await expect(app.text(/account number looks mistyped/)).toBeVisible();

  await app.press("Add field");
  await app.input("Field name").fill("App password");
  await app.press("Field type: Text");
  await app.role("radio", "Secret").click();
  await app.press("Done", "Options for App password", "Generate password");
  const password = await app.input("App password").inputValue();
  expect(password).toHaveLength(20);
  await app.press("Options for App password", "Move up");
  await app.press("Options for Account number", "Pin to Home");
  await app.press("Options for Bank", "Remove field");
  await app.save();

  expect((await savedRecord(app)).fields).toEqual([
    {
      label: "Account number",
      type: "number",
      value: "0000014578",
      isSecret: false,
      isPinned: true,
    },
    { label: "App password", type: "secret", value: password, isSecret: true },
    { label: "BVN", type: "number", value: "2221234567", isSecret: true },
  ]);
  await app.press("Edit record");
  await expect(app.input("Account name")).toBeEmpty();
});

test("errors come into view beside their fields, and a failed save loses nothing", async ({
  app,
}) => {
  await app.start();
  await app.phone.control("setConditions", { refusesNotifications: true });
  await app.press("New record", /^Add reminder/);
  await expect(app.text(/reminders will not alert/)).toBeVisible();
  await app.pickDate(/^Reminder 1 date/, "2020-01-01");
  await app.press("Add link", "Add one-time code");
  await app.fill({
    "Link 1 address": "ftp://example.com",
    "Setup key": "not a key!",
    Notes: "n".repeat(2005),
  });

  const mend = async (error: string, values: Record<string, string> = {}) => {
    await app.press("Save");
    await expect(app.text(error)).toBeInViewport();
    await app.fill(values);
  };
  await mend("Enter a title.", { Title: "Power" });
  await mend("Choose a date and time in the future.");
  await app.pickDate(/^Reminder 1 date/, "2060-01-31");
  await app.role("radio", "Monthly").click();
  await mend("Enter a web address", { "Link 1 address": "example.com/pay" });
  await mend("Invalid setup key", { "Setup key": "jbsw y3dp ehpk 3pxp" });
  await expect(app.input("Link 1 address")).toHaveValue(
    "https://example.com/pay",
  );
  await app.role("radio", "8 digits").click();
  await mend("The limit is 2,000 characters. Remove 5.", { Notes: "Short" });

  await app.phone.control("setConditions", { isDiskFull: true });
  await mend("This phone is full. Free some space, then try again.");
  await app.phone.control("setConditions", { isDiskFull: false });
  await app.save();
  expect(await savedRecord(app)).toMatchObject({
    title: "Power",
    notes: "Short",
    otpSecret: "JBSWY3DPEHPK3PXP",
    otpDigits: 8,
    links: [{ url: "https://example.com/pay" }],
    reminders: [{ fireAt: "2060-01-31T09:00", repeat: "monthly" }],
  });
});

test("an open edit survives a lock and a kill, until it is discarded", async ({
  app,
}) => {
  await app.start([{ title: "Savings", owner: "Mum" }]);
  await app.press("New record", "Add one-time code", /^Belongs to/, "Mum");
  const typed = { Title: "Half done", BVN: "222", "Setup key": "JBS1" };
  await app.fill(typed);
  const expectTyped = async () => {
    for (const [name, value] of Object.entries({
      ...typed,
      "Belongs to": "Mum",
    })) {
      await expect(app.input(name)).toHaveValue(value);
    }
  };

  await app.phone.stayAway(120_000);
  await app.unlock();
  await expectTyped();
  await app.launch();
  await app.unlock();
  await app.press("Close", "Keep editing");
  await expectTyped();

  await app.press("Close", "Discard", "Lock");
  await app.unlock();
  await app.openRecord("Savings");
  await app.press("Edit record");
  await app.fill({ Notes: "Yaba branch" });
  await app.phone.stayAway(120_000);
  await app.unlock();
  await app.save();
  expect(await savedRecord(app)).toMatchObject({
    title: "Savings",
    notes: "Yaba branch",
  });
});

test("a number is grouped once typed, and stored without the spaces", async ({
  app,
}) => {
  await app.start();
  await app.press("New record");
  await app.fill({ "Account number": "0123456785", Title: "Savings" });
  const number = app.input("Account number");
  await expect(number).toHaveValue("012 345 6785");

  for (const key of ["End", "Backspace", "9"]) await number.press(key);
  await app.save();
  const { records } = await app.phone.control("snapshot");
  expect(records[0].fields[0].value).toBe("0123456789");
});

import { TEST_PHRASE } from "../../../../dev/test-login";
import { loseDatabase, spoilPages, withFilesStalled } from "../disk";
import type { Leg } from "./leg";

const WRONG_PIN = "111111";

export const firstRun: Leg = async (app, stop) => {
  await app.launch();
  await stop("Welcome", app.button("Create vault"));
  await app.press("Restore with phrase");
  await stop("Restore", app.button("Choose backup file"));
  await app.press("Back", "Create vault");
  await stop("Choose a PIN", app.heading("Choose a PIN"));
  await app.choosePin();
  await stop("The new phrase", app.button("Save as PDF"));
  await app.press("Continue", "Finish setup");
  await stop("Confirm words, one missing", app.role("alert"));

  await app.phone.control("loadVault", []);
  await stop("Home, empty", app.button("Add record"));
  await app.press("Banking, 0 records");
  await stop("Category, empty", app.heading("Banking"));
  await app.press("Back");
  for (const tab of ["Codes", "Reminders"] as const) {
    await app.openTab(tab);
    await stop(`${tab}, empty`, app.heading(tab));
  }
};

export const locked: Leg = async (app, stop) => {
  await app.start();
  await app.phone.control("setConditions", { hasBiometrics: true });
  await app.openTab("Settings");
  await app.role("switch").click();
  await stop(
    "Settings with biometrics",
    app.page.getByRole("switch", { checked: true }),
  );
  await app.phone.control("lock");
  await app.typePin(WRONG_PIN);
  await stop("Unlock, wrong PIN", app.role("alert"));
  for (let miss = 1; miss < 5; miss += 1) await app.typePin(WRONG_PIN);
  await stop("Lockout", app.heading(/^Try again in/));

  await app.press("Forgot PIN");
  await app.fill({ "Word 1": "gir" });
  await stop("Recovery, suggesting", app.button("giraffe"));
  await app.typePhrase(TEST_PHRASE.with(4, "zebra"));
  await app.press("Continue");
  await stop("Recovery, wrong phrase", app.role("alert"));
};

export const damage: Leg = async (app, stop) => {
  await app.start([{ title: "Savings" }]);
  await spoilPages(app);
  await stop("Home, damaged", app.button("Repair"));
  await app.press("Repair");
  await app.button("Banking, 1 record").waitFor();

  await loseDatabase(app);
  await app.press("Try again");
  await stop("Damaged", app.role("alert"));
  await app.row("Repair from safety copy").click();
  await app.typePhrase();
  await app.press("Continue");
  await app.heading("Choose a new PIN").waitFor();
  await app.phone.control("setConditions", { isDiskFull: true });
  await withFilesStalled(app, async () => {
    await app.choosePin();
    await stop("Repair, busy", app.role("progressbar"));
  });
  await stop("Repair, failed", app.heading("Not restored yet"));
};

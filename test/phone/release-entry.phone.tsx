import { readFileSync } from "node:fs";
import path from "node:path";

import { expect, it, jest } from "@jest/globals";
import { render, screen } from "@testing-library/react-native";
import { AppRegistry, Text, View } from "react-native";

import { TEST_PIN } from "../../dev/test-login";
import { bareStrings, happen, press, routesSeen, see, type } from "./driver";
import { alerts, tapAlert } from "./fakes/alerts";
import { moveApp } from "./fakes/app-state";
import { database } from "./fakes/database";
import { CACHE, disk, storedPaths } from "./fakes/disk";
import { keychain } from "./fakes/keychain";
import { sheets } from "./fakes/sheets";
import { system } from "./fakes/system";

const TITLE = "Zenith salary";
const SECRET = "22233344455";
const PIN_KEYS = TEST_PIN.split("");

async function launch(): Promise<void> {
  const register = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("../../index");
  const Root = register.mock.lastCall?.[1]();
  if (!Root) throw new Error("The entry registered no component");
  render(<Root />);
  await happen(() => undefined);
}

async function setUp(): Promise<void> {
  await press("Restore with phrase", "Back");
  await press("Create vault", ...PIN_KEYS, ...PIN_KEYS);
  await see("Write down these 12 words");
  expect(system.blocksCapture).toBe(true);
  const shown = screen
    .getAllByLabelText(/^Word \d+: /)
    .map((word) => String(word.props["aria-label"]).split(": "));
  await press("Continue");
  for (const [label = "", word = ""] of shown) {
    if (screen.queryByLabelText(label)) await type(label, word);
  }
  await press("Finish setup");
  await see("No records yet — add your first");
  await press("Settings", "Immediate", /^Fingerprint/, "Home");
}

/** Each picker and prompt here pauses an Android app, and must not lock it. */
async function saveRecord(): Promise<void> {
  await press(/^Banking/, "New record");
  await type("Title", TITLE);
  await type("BVN", SECRET);
  await press("Add attachment", "Choose PDF");
  await see("Bank letter.pdf");
  await press("Add attachment", "Choose photo");
  await see("IMG_0042.jpg");
  await press("Add one-time code", "Scan QR code", "Close");
  await type("Setup key", "JBSWY3DPEHPK3PXP");
  await press("Add reminder", "Save");
  await see("Record saved");
}

async function readRecord(): Promise<void> {
  await press("Copy BVN");
  expect(system.clip).toEqual({ text: SECRET, clearsInSeconds: 40 });
  await press(/^BVN/, "Close", "Share details", "Back", "Edit record");
  await type("Notes", "Paid on the 25th");
  await press("Save", "History", "Back", /^IMG_0042/, "Back", /^Bank letter/);
  await see(/2 pages/);
}

async function leaveAndReturnByAlert(): Promise<void> {
  await happen(() => moveApp("background"));
  expect(JSON.stringify(screen.toJSON(), ["children"])).not.toContain(TITLE);
  expect(storedPaths().filter((each) => each.startsWith(CACHE))).toEqual([]);
  const stored = [...database.rows.values(), ...disk.files.values()];
  expect(stored.map((each) => Buffer.from(each)).join()).not.toContain(TITLE);

  const [alertId = ""] = alerts.pending.keys();
  await happen(() => tapAlert(alertId));
  system.elapsedMs += 41_000;
  await happen(() => moveApp("active"));
  await press("Forgot PIN", "Back", ...PIN_KEYS);
  await see("Paid on the 25th");
  await press("Back", "Back", "Lock", "Unlock with fingerprint or face");
}

async function visitTheRest(): Promise<void> {
  await press("New category", /^(Back|Close)$/, "Codes");
  await see(TITLE);
  await press("Reminders", "Settings");
  await press("Show seed phrase", ...PIN_KEYS, "Save as PDF", "Done");
  await press("Export CSV", "Continue", ...PIN_KEYS, "Done");
  expect(Buffer.from(sheets.shared[1]?.bytes ?? []).includes(SECRET)).toBe(
    true,
  );
  await press(/^Back up/, "Back up now");
  await see("Backup made and checked");
  await press("Done");
  for (const row of [
    "Change PIN",
    "Check a backup",
    "Import",
    "Recently deleted",
    /trial/i,
  ]) {
    await press(row, /^(Back|Close)$/);
  }
}

async function deleteVault(): Promise<void> {
  await press("Delete vault");
  await type("Type DELETE to confirm", "DELETE");
  await press("Delete vault");
  await see("Create vault");
  expect(database.rows.size).toBe(0);
  expect(storedPaths().join()).not.toContain("/vault/");
  expect([...keychain.items.keys()].join()).not.toMatch(/device|biometric/);
  expect(alerts.pending.size).toBe(0);
}

it("would notice a bare string", () => {
  render(
    <View>
      <Text>fine</Text>0
    </View>,
  );
  expect(bareStrings(screen.toJSON())).toEqual(["0"]);
});

it("runs from first launch to deletion, through every screen", async () => {
  // React reports here any screen that throws, as one using the DOM would.
  const errors = jest.spyOn(console, "error");
  expect(globalThis).not.toHaveProperty("document");

  database.opens = false;
  await launch();
  await see("Your vault could not be read");
  database.opens = true;
  await press("Try again");

  await setUp();
  await saveRecord();
  await readRecord();
  await leaveAndReturnByAlert();
  await visitTheRest();
  await deleteVault();

  const routes = readFileSync(path.join(__dirname, "../../routes.tsx"), "utf8");
  expect(routesSeen).toEqual(new Set(routes.match(/(?<=name=")\w+/g)));
  expect(errors.mock.calls).toEqual([]);
});

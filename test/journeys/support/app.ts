import { expect, type Locator, type Page } from "@playwright/test";

import type { RecordSeed } from "../../../dev/seed";
import { TEST_PHRASE, TEST_PIN } from "../../../dev/test-login";
import { Phone } from "./phone";

type Name = string | RegExp;
type Role = Parameters<Page["getByRole"]>[0];

/** Uses the app as a person does. A name given as a string matches exactly. */
export class App {
  readonly phone: Phone;

  constructor(readonly page: Page) {
    this.phone = new Phone(page);
  }

  role(role: Role, name?: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: Name): Locator {
    return this.role("button", name);
  }

  heading(name: Name): Locator {
    return this.role("heading", name);
  }

  input(name: Name): Locator {
    return this.role("textbox", name);
  }

  /** Leaves out the screens that lie under the current one. */
  text(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async press(...names: Name[]): Promise<void> {
    for (const name of names) await this.button(name).click();
  }

  async fill(values: Record<string, string>): Promise<void> {
    for (const [name, value] of Object.entries(values)) {
      await this.input(name).fill(value);
    }
  }

  openTab(name: "Home" | "Codes" | "Reminders" | "Settings"): Promise<void> {
    return this.role("tab", name).click();
  }

  /** Opens the app afresh, as after a kill. What was stored stays. */
  async launch(): Promise<void> {
    await this.page.goto("/", { timeout: 120_000 });
    await expect(this.role("button").first()).toBeVisible();
  }

  /** Skips setup: launches on Home, in a vault under the test PIN and phrase. */
  async start(contents: "sample" | readonly RecordSeed[] = []): Promise<void> {
    await this.launch();
    await this.phone.control("loadVault", contents);
    await expect(this.button("Lock")).toBeVisible();
  }

  /** Goes from Welcome to Home through the screens, and gives the phrase. */
  async createVault(): Promise<string[]> {
    await this.press("Create vault");
    await this.choosePin();
    const phrase = await this.readPhrase();
    await this.press("Continue");
    const asked = this.input(/^Word \d+$/);
    await expect(asked).toHaveCount(3);
    for (const input of await asked.all()) {
      const name = (await input.getAttribute("aria-label")) ?? "";
      await input.fill(phrase[Number(name.replace("Word ", "")) - 1] ?? "");
    }
    await this.press("Finish setup");
    await expect(this.button("Lock")).toBeVisible();
    return phrase;
  }

  async readPhrase(): Promise<string[]> {
    const words = this.role("group", /^Word \d+: /);
    await expect(words).toHaveCount(12);
    const names = await words.evaluateAll((groups) =>
      groups.map((group) => group.ariaLabel ?? ""),
    );
    const phrase: string[] = [];
    for (const name of names) {
      const [, position, word = ""] = name.split(/:? /);
      phrase[Number(position) - 1] = word;
    }
    return phrase;
  }

  async typePhrase(phrase = TEST_PHRASE): Promise<void> {
    for (const [index, word] of phrase.entries()) {
      await this.input(`Word ${index + 1}`).fill(word);
    }
  }

  typePin(pin = TEST_PIN): Promise<void> {
    return this.press(...pin.split(""));
  }

  async choosePin(pin = TEST_PIN): Promise<void> {
    await this.typePin(pin);
    await expect(this.text("Confirm your PIN")).toBeVisible();
    await this.typePin(pin);
  }

  async unlock(pin = TEST_PIN): Promise<void> {
    await this.expectLocked();
    await this.typePin(pin);
    await expect(this.button("Forgot PIN")).toBeHidden();
  }

  expectLocked(): Promise<void> {
    return expect(this.button("Forgot PIN")).toBeVisible();
  }

  /** From Home to the new record's screen. `values` are keyed by input name. */
  async addRecord(
    title: string,
    values: Record<string, string> = {},
    category?: string,
  ): Promise<void> {
    await this.press("New record");
    if (category) {
      await this.press(/^Category: /);
      await this.role("radio", category).click();
    }
    await this.fill({ Title: title, ...values });
    await this.save();
  }

  /** Saves the open record editor and waits for the record's screen. */
  async save(): Promise<void> {
    await this.press("Save");
    await expect(this.button("Edit record")).toBeVisible();
  }

  async storedTitles(): Promise<string[]> {
    const { records } = await this.phone.control("snapshot");
    return records.map(({ title }) => title);
  }

  /** A row or tile, whose name goes on after its title. */
  row(title: string): Locator {
    return this.role("button").filter({ has: this.text(title) });
  }

  /** From Home, through the record's category. */
  async openRecord(title: string, category = "Banking"): Promise<void> {
    await this.row(category).click();
    await expect(this.heading(category)).toBeVisible();
    await this.row(title).first().click();
    await expect(this.button("Edit record")).toBeVisible();
  }

  /** Opens a date field and picks `YYYY-MM-DD` or `HH:mm`. */
  async pickDate(field: Name, value: string): Promise<void> {
    await this.press(field);
    await this.role("dialog")
      .getByLabel(/^(Date|Time)$/)
      .fill(value);
    await this.press(/^Set (date|time)$/);
  }
}

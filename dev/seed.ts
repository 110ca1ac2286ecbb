import type { VaultPorts } from "../src/ports/ports";
import { DEFAULT_CATEGORY_IDS } from "../src/rules/category";
import { blankField } from "../src/rules/field";
import { templateOf } from "../src/rules/forms";
import { newId } from "../src/rules/id";
import type {
  FieldValue,
  Link,
  Reminder,
  VaultRecord,
} from "../src/rules/model";
import { blankRecord } from "../src/rules/record";
import type { OpenVault, Vault } from "../src/vault/api";
import { openVaultOf, valueOf } from "./expect";
import { TEST_PHRASE, TEST_PIN } from "./test-login";

type AsIs = "owner" | "formId" | "notes" | "otpSecret" | "otpDigits";

/** A record in short. */
export interface RecordSeed extends Partial<Pick<VaultRecord, AsIs>> {
  readonly title: string;
  /** By name. Banking when left out. */
  readonly category?: string;
  /** By label. A label that the form knows gets the form's type. */
  readonly fields?: Readonly<Record<string, string | Partial<FieldValue>>>;
  readonly links?: readonly Omit<Link, "id">[];
  readonly reminders?: readonly Omit<Reminder, "id">[];
  /** By file name. */
  readonly attachments?: Readonly<Record<string, Uint8Array>>;
}

export type SeedPorts = Pick<VaultPorts, "bytes" | "clock">;

/** Erases whatever was there. */
export async function createTestVault(vault: Vault): Promise<OpenVault> {
  if (vault.state.get().phase === "starting") await vault.start();
  if (vault.state.get().phase !== "absent") valueOf(await vault.erase());
  valueOf(await vault.create({ pin: TEST_PIN, phrase: TEST_PHRASE }));
  return openVaultOf(vault);
}

export async function saveSeed(
  vault: OpenVault,
  { bytes, clock }: SeedPorts,
  { category: name, ...seed }: RecordSeed,
): Promise<VaultRecord> {
  const category = vault.snapshot
    .get()
    .categories.find((each) =>
      name ? each.name === name : each.id === DEFAULT_CATEGORY_IDS.banking,
    );
  if (!category) throw new Error(`No category is called ${name}`);
  const template = templateOf(category, seed.formId ?? null);
  const withId = <Item>(item: Item) => ({ ...item, id: newId(bytes.random) });

  const record: VaultRecord = {
    ...blankRecord(newId(bytes.random), category.id, clock.now()),
    ...seed,
    fields: Object.entries(seed.fields ?? {}).map(([label, given]) => ({
      ...blankField(
        template.find((field) => field.label === label) ?? {
          label,
          type: "text",
          required: false,
        },
      ),
      ...(typeof given === "string" ? { value: given } : given),
    })),
    links: (seed.links ?? []).map(withId),
    reminders: (seed.reminders ?? []).map(withId),
    attachments: await Promise.all(
      Object.entries(seed.attachments ?? {}).map(([fileName, contents]) =>
        vault.sealAttachment(fileName, contents).then(valueOf),
      ),
    ),
  };
  valueOf(await vault.saveRecord(record));
  return record;
}

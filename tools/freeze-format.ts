// Freezes a vault and a backup of the current format, with every feature in use.
//
//   npx tsx tools/freeze-format.ts
import fs from "node:fs";

import { valueOf } from "../dev/expect";
import { TEST_PHRASE, TEST_PIN } from "../dev/test-login";
import { DEFAULT_CATEGORY_IDS } from "../src/rules/category";
import type { Category, FieldValue, VaultRecord } from "../src/rules/model";
import { blankRecord } from "../src/rules/record";
import type { OpenVault } from "../src/vault/api";
import { FORMAT_VERSION } from "../src/vault/seal";
import { fakePhone, fakeVaultPorts } from "../test/fakes/vault-ports";
import {
  BACKUP_FILE,
  contentsOf,
  enter,
  EXPECTED_FILE,
  freezePhone,
  frozenPath,
  localStateOf,
  UNWATCHED,
} from "../test/frozen/frozen";

const phone = fakePhone();

const EVERY_FIELD: FieldValue[] = [
  {
    label: "Name on card",
    type: "text",
    value: "Ọlá Adébáyọ̀",
    isSecret: false,
  },
  {
    label: "Account number",
    type: "number",
    value: "0123456785",
    isSecret: false,
    isPinned: true,
  },
  { label: "BVN", type: "number", value: "22212345678", isSecret: true },
  { label: "Password", type: "secret", value: ' "p4ss" 🔑 ', isSecret: true },
  { label: "Expiry date", type: "date", value: "2029-08-31", isSecret: false },
  {
    label: "Helpline",
    type: "phone",
    value: "+44 20 7946 0000",
    isSecret: false,
  },
  {
    label: "Website",
    type: "url",
    value: "https://bank.example/",
    isSecret: false,
  },
  {
    label: "Card number",
    type: "cardNumber",
    value: "4111111111111111",
    isSecret: true,
  },
  { label: "CVV", type: "cvv", value: "007", isSecret: true },
];

function record(
  categoryId: string,
  details: Partial<VaultRecord>,
): VaultRecord {
  return {
    ...blankRecord(crypto.randomUUID(), categoryId, phone.now),
    ...details,
  };
}

function category(name: string, sortOrder: number): Category {
  return {
    id: crypto.randomUUID(),
    name,
    icon: "wifi",
    isDefault: false,
    fieldTemplate: [
      { label: "Passcode", type: "number", required: true, isSecret: true },
    ],
    sortOrder,
    createdAt: new Date(phone.now).toISOString(),
  };
}

async function addRecords(open: OpenVault): Promise<void> {
  const attach = async (name: string, start: string) =>
    valueOf(
      await open.sealAttachment(name, Buffer.from(`${start} frozen`, "latin1")),
    );
  const card = record(DEFAULT_CATEGORY_IDS.banking, {
    title: "Ọlá’s debit card",
    owner: "Ọlá",
    formId: "card",
    fields: EVERY_FIELD,
    otpSecret: "JBSWY3DPEHPK3PXP",
    otpAlgorithm: "SHA256",
    otpDigits: 8,
    otpPeriod: 60,
    attachments: [
      await attach("Letter.pdf", "%PDF-1.7"),
      await attach("Front.jpg", "\xff\xd8\xff\xe0"),
    ],
    links: [
      { id: crypto.randomUUID(), label: "Bank", url: "https://bank.example/" },
    ],
    reminders: [
      {
        id: crypto.randomUUID(),
        title: "Pay",
        fireAt: "2027-01-31T09:00",
        repeat: "monthly",
      },
      {
        id: crypto.randomUUID(),
        title: "Review",
        fireAt: "2028-02-29T18:30",
        repeat: "yearly",
      },
    ],
  });
  // Twelve saves, so that the history's ten rows have wrapped around.
  for (let save = 1; save <= 12; save += 1) {
    phone.now += 60_000;
    valueOf(await open.saveRecord({ ...card, notes: `Save ${save}\nof 12` }));
  }

  const wifi = category("WiFi", 6);
  const router = record(wifi.id, {
    title: "Router",
    otpSecret: "GEZDGNBVGY3TQOJQ",
    reminders: [
      {
        id: crypto.randomUUID(),
        title: "Return",
        fireAt: "2027-06-01T08:00",
        repeat: "none",
      },
    ],
  });
  valueOf(
    await open.importRecords(
      { categories: [wifi], records: [router] },
      UNWATCHED,
    ),
  );

  const flat = category("Old flat", 7);
  const attachments = [await attach("Keypad.png", "\x89PNG\r\n\x1a\n")];
  valueOf(await open.saveCategory(flat));
  valueOf(
    await open.saveRecord(record(flat.id, { title: "Door code", attachments })),
  );
  valueOf(await open.deleteCategory(flat.id, null));
}

async function backUp(open: OpenVault): Promise<Uint8Array> {
  const { files } = fakeVaultPorts();
  const file = {
    sink: await files.create(BACKUP_FILE),
    open: () => files.open(BACKUP_FILE),
  };
  valueOf(await open.writeBackup(file, UNWATCHED));
  valueOf(await open.markBackedUp());
  const source = await file.open();
  return source.read(0, source.size);
}

async function freeze(): Promise<void> {
  const folder = frozenPath(FORMAT_VERSION);
  if (fs.existsSync(folder)) throw new Error(`${folder} is already frozen.`);

  const { vault, open } = await enter(phone, (fresh) =>
    fresh.create({ phrase: TEST_PHRASE, pin: TEST_PIN }),
  );
  await addRecords(open);
  valueOf(await open.setAutoLock(300));
  valueOf(await open.setBiometrics(true));
  valueOf(
    await open.saveEntitlement({
      status: "active",
      plan: "annual",
      expiresAt: "2028-01-03T09:00:00.000Z",
      lastCheckedAt: new Date(phone.now).toISOString(),
    }),
  );
  const backup = await backUp(open);
  const unfinished = record(DEFAULT_CATEGORY_IDS.ids, { title: "Passp" });
  valueOf(
    await open.keepDraft({
      kind: "record",
      record: unfinished,
      typing: { otp: "JBSW" },
    }),
  );
  const expected = {
    contents: await contentsOf(open),
    localState: localStateOf(open),
  };
  await vault.lock();
  for (let attempt = 1; attempt <= 5; attempt += 1)
    await vault.unlock("000000");

  // Only padding, which the next unlock writes again.
  phone.files.delete("spare-room");
  fs.mkdirSync(folder);
  freezePhone(FORMAT_VERSION, phone);
  fs.writeFileSync(frozenPath(FORMAT_VERSION, BACKUP_FILE), backup);
  fs.writeFileSync(
    frozenPath(FORMAT_VERSION, EXPECTED_FILE),
    JSON.stringify(expected, null, 2),
  );
}

void freeze();

import { DEFAULT_CATEGORY_IDS } from "./category";
import { memoByIdentity } from "./memo";
import type { VaultRecord } from "./model";

/** How long before an expiry a reminder comes. */
export type Lead = readonly [amount: number, unit: "day" | "month"];

/** The warning that one kind of paper needs. */
export interface RenewalNotice {
  /** Names no record, since the system stores a notification unencrypted. */
  readonly title: string;
  /** Earliest first. */
  readonly leads: readonly Lead[];
  /** From this many days before it, the expiry counts as near. */
  readonly nearDays: number;
}

export const USUAL_NOTICE: RenewalNotice = {
  title: "Renewal due",
  leads: [
    [28, "day"],
    [7, "day"],
  ],
  nearDays: 30,
};

/** The longest notice: many countries want six months left on a passport. */
export const PASSPORT_NOTICE: RenewalNotice = {
  title: "Renew passport",
  leads: [
    [9, "month"],
    [6, "month"],
  ],
  nearDays: 276,
};

const LICENCE_NOTICE: RenewalNotice = {
  title: "Renew driver's licence",
  leads: [
    [2, "month"],
    [14, "day"],
  ],
  nearDays: 62,
};

const CARD_NOTICE: RenewalNotice = { ...USUAL_NOTICE, title: "Card expires" };

const BY_CATEGORY: Readonly<Record<string, RenewalNotice>> = {
  [DEFAULT_CATEGORY_IDS.vehicles]: {
    ...USUAL_NOTICE,
    title: "Renew vehicle paper",
  },
  [DEFAULT_CATEGORY_IDS.insurance]: {
    ...USUAL_NOTICE,
    title: "Renew insurance",
  },
  [DEFAULT_CATEGORY_IDS.entertainment]: {
    title: "Subscription due",
    leads: [
      [7, "day"],
      [1, "day"],
    ],
    nearDays: 7,
  },
};

/** Goes by what the record calls itself, since not every record uses a form. */
export const noticeFor = memoByIdentity(
  (record: VaultRecord): RenewalNotice => {
    const { formId, title, fields, categoryId } = record;
    const names = [formId, title, ...fields.map(({ label }) => label)].join(
      "\n",
    );
    if (/\bpassport\b/i.test(names)) return PASSPORT_NOTICE;
    if (/\bdriv\S*[ -]licen[cs]e/i.test(names)) return LICENCE_NOTICE;
    const isCard = fields.some(({ type }) => type === "cardNumber");
    return BY_CATEGORY[categoryId] ?? (isCard ? CARD_NOTICE : USUAL_NOTICE);
  },
);

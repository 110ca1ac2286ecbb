interface Bank {
  readonly name: string;
  readonly knownAs: RegExp;
  /** A bank that has absorbed another still runs accounts under its code. */
  readonly codes: readonly string[];
}

/** Wallets that use a phone number as the account have no check digit. */
export const NIGERIAN_BANKS: readonly Bank[] = [
  {
    name: "Access Bank",
    knownAs: /\b(?:access|diamond) bank\b|^access$/i,
    codes: ["044", "063"],
  },
  { name: "Ecobank", knownAs: /\beco ?bank\b/i, codes: ["050"] },
  { name: "FCMB", knownAs: /\bfcmb\b|\bfirst city\b/i, codes: ["214"] },
  { name: "Fidelity Bank", knownAs: /\bfidelity bank\b/i, codes: ["070"] },
  { name: "First Bank", knownAs: /\bfirst ?bank\b|\bfbn\b/i, codes: ["011"] },
  {
    name: "GTBank",
    knownAs: /\bgt ?(?:bank|b|co)\b|\bguaranty trust\b/i,
    codes: ["058"],
  },
  { name: "Keystone Bank", knownAs: /\bkeystone\b/i, codes: ["082"] },
  { name: "Polaris Bank", knownAs: /\bpolaris\b/i, codes: ["076"] },
  { name: "Stanbic IBTC", knownAs: /\bstanbic\b/i, codes: ["221"] },
  { name: "Sterling Bank", knownAs: /\bsterling bank\b/i, codes: ["232"] },
  {
    name: "UBA",
    knownAs: /\buba\b|\bunited bank for africa\b/i,
    codes: ["033"],
  },
  { name: "Union Bank", knownAs: /\bunion bank\b/i, codes: ["032"] },
  { name: "Wema Bank", knownAs: /\bwema\b/i, codes: ["035"] },
  { name: "Zenith Bank", knownAs: /\bzenith\b/i, codes: ["057"] },
];

import { formatMoment, momentAt } from "../../rules/dates";
import type { RecordVersion, VaultRecord } from "../../rules/model";

interface Part {
  readonly label: string;
  readonly value: string;
}

const CHANGES = ["change", "add", "remove"] as const;
const PAST = { change: "changed", add: "added", remove: "removed" };

type Change = (typeof CHANGES)[number];

export function savedAt({ updatedAt }: RecordVersion): string {
  return formatMoment(momentAt(Date.parse(updatedAt)));
}

/** "The next edit changed PIN, Notes; added BVN". */
export function nextEditText(
  version: RecordVersion,
  next: RecordVersion,
): string {
  const changes = describe(version, next, (change) => PAST[change]);
  return `The next edit ${changes || "kept every value"}`;
}

/** "Restoring will change PIN, Notes; remove BVN." */
export function restoreText(
  record: VaultRecord,
  version: RecordVersion,
): string {
  const changes = describe(record, version, (change) => change);
  return `Restoring will ${changes || "keep every value"}.`;
}

/** Title, attachments, links, reminders and pins stay as they are now. */
export function withVersion(
  record: VaultRecord,
  version: RecordVersion,
): VaultRecord {
  const unpaired = [...record.fields];
  const fields = version.fields.map((field) => {
    const index = unpaired.findIndex(({ label }) => label === field.label);
    const [current] = index === -1 ? [] : unpaired.splice(index, 1);
    const isPinned = current?.isPinned ?? false;
    return isPinned || field.isPinned ? { ...field, isPinned } : field;
  });
  return { ...record, ...version, fields };
}

/** Names what differs, and never gives a value. */
function describe(
  from: RecordVersion,
  to: RecordVersion,
  verb: (change: Change) => string,
): string {
  const labels = compare(partsOf(from), partsOf(to));
  return CHANGES.filter((change) => labels[change].length > 0)
    .map((change) => `${verb(change)} ${labels[change].join(", ")}`)
    .join("; ");
}

/** Labels can repeat, so equal parts are paired off before changed ones. */
function compare(
  from: readonly Part[],
  to: readonly Part[],
): Record<Change, string[]> {
  const unpaired = [...to];
  function pairOff(label: string, value?: string): boolean {
    const index = unpaired.findIndex(
      (part) => part.label === label && part.value === (value ?? part.value),
    );
    if (index >= 0) unpaired.splice(index, 1);
    return index >= 0;
  }

  const touched = from.filter(({ label, value }) => !pairOff(label, value));
  const change: string[] = [];
  const remove: string[] = [];
  for (const { label } of touched)
    (pairOff(label) ? change : remove).push(label);
  return { change, remove, add: unpaired.map(({ label }) => label) };
}

function partsOf(version: RecordVersion): Part[] {
  const { fields, notes, otpSecret, otpAlgorithm, otpDigits, otpPeriod } =
    version;
  const code =
    otpSecret && [otpSecret, otpAlgorithm, otpDigits, otpPeriod].join();
  return [
    ...fields,
    ...(notes ? [{ label: "Notes", value: notes }] : []),
    ...(code ? [{ label: "Code key", value: code }] : []),
  ];
}

import { memoByIdentity } from "./memo";
import type { Category, FieldDef, FieldType } from "./model";
import { isLongerThan } from "./text";

export const NAME_MAX = 40;

/** The same in every vault, so a renamed category keeps its forms and colour. */
export const DEFAULT_CATEGORY_IDS = {
  banking: "7c1f0b52-3a64-4d0e-9b17-5e2a8c40d101",
  ids: "2e9d47a8-61bc-4f35-8a02-c7d3195be202",
  electricity: "b5386e1d-94f7-42ca-a6d8-03f1e72c9303",
  entertainment: "49a2c7f3-0d85-4b61-b3e9-8f64d51a7404",
  insurance: "d86b13c9-e720-4a9f-85c4-21b09f3e6505",
  vehicles: "03f5e894-5c2b-47d6-9e71-a48c6d20b606",
} as const;

/** Ionicons names, without "-outline". */
export const CATEGORY_ICONS = [
  "folder",
  "card",
  "id-card",
  "flash",
  "tv",
  "shield-checkmark",
  "car",
  "home",
  "wifi",
  "key",
  "medkit",
  "school",
  "briefcase",
  "airplane",
  "people",
  "cash",
  "receipt",
  "phone-portrait",
  "water",
  "cart",
  "paw",
  "heart",
  "globe",
  "document-text",
] as const;

export type CategoryIcon = (typeof CATEGORY_ICONS)[number];

function field(label: string, type: FieldType = "text"): FieldDef {
  return { label, type, required: false };
}

function secretNumber(label: string): FieldDef {
  return { ...field(label, "number"), isSecret: true };
}

interface Seed extends Pick<Category, "id" | "name" | "fieldTemplate"> {
  readonly icon: CategoryIcon;
}

const SEEDS: readonly Seed[] = [
  {
    id: DEFAULT_CATEGORY_IDS.banking,
    name: "Banking",
    icon: "card",
    fieldTemplate: [
      field("Account number", "number"),
      field("Sort code", "number"),
      secretNumber("BVN"),
      field("BIC"),
    ],
  },
  {
    id: DEFAULT_CATEGORY_IDS.ids,
    name: "IDs and Licenses",
    icon: "id-card",
    fieldTemplate: [
      secretNumber("NIN"),
      field("Passport number"),
      field("Driver's license number"),
      field("Expiry date", "date"),
    ],
  },
  {
    id: DEFAULT_CATEGORY_IDS.electricity,
    name: "Electricity",
    icon: "flash",
    fieldTemplate: [
      field("Meter number", "number"),
      field("Account reference"),
    ],
  },
  {
    id: DEFAULT_CATEGORY_IDS.entertainment,
    name: "Entertainment",
    icon: "tv",
    fieldTemplate: [
      field("Subscription"),
      field("Login"),
      field("Password", "secret"),
      field("Account PIN", "secret"),
    ],
  },
  {
    id: DEFAULT_CATEGORY_IDS.insurance,
    name: "Insurance",
    icon: "shield-checkmark",
    fieldTemplate: [
      field("Policy number"),
      field("Provider"),
      field("Provider phone", "phone"),
      field("Expiry date", "date"),
    ],
  },
  {
    id: DEFAULT_CATEGORY_IDS.vehicles,
    name: "Vehicles",
    icon: "car",
    fieldTemplate: [
      field("Plate number"),
      field("Chassis number"),
      field("Document number"),
      field("Expiry date", "date"),
    ],
  },
];

export function defaultCategories(now: number): Category[] {
  const createdAt = new Date(now).toISOString();
  return SEEDS.map((seed, sortOrder) => ({
    ...seed,
    isDefault: true,
    sortOrder,
    createdAt,
  }));
}

/** A custom category that goes after all the others. */
export function blankCategory(
  id: string,
  others: readonly Category[],
  now: number,
): Category {
  return {
    id,
    name: "",
    icon: CATEGORY_ICONS[0],
    isDefault: false,
    fieldTemplate: [],
    sortOrder: Math.max(-1, ...others.map(({ sortOrder }) => sortOrder)) + 1,
    createdAt: new Date(now).toISOString(),
  };
}

export type NameProblem = "empty" | "too-long" | "duplicate";

/** An import checks each new name against all of the others. */
const keyOfCategory = memoByIdentity(({ name }: Pick<Category, "name">) =>
  nameKey(name),
);

/** `others` leaves out the category that is being renamed. */
export function categoryNameProblem(
  name: string,
  others: readonly Pick<Category, "name">[],
): NameProblem | null {
  const key = nameKey(name);
  if (key === "") return "empty";
  if (isLongerThan(name.trim(), NAME_MAX)) return "too-long";
  const isTaken = others.some((other) => keyOfCategory(other) === key);
  return isTaken ? "duplicate" : null;
}

/** Accents count here: in Yoruba, ọkọ̀ is a vehicle and oko is a farm. */
function nameKey(name: string): string {
  return name.trim().replace(/\s+/g, " ").toLowerCase().normalize("NFC");
}

import { DEFAULT_CATEGORY_IDS } from "./category";
import type { Category, FieldDef, FieldType } from "./model";
import { NIGERIAN_BANKS } from "./nigerian-banks";

export interface FormField extends FieldDef {
  /** Shown while the field is empty. */
  readonly example?: string;
  /** Offered as the user types. Any other text is as good. */
  readonly choices?: readonly string[];
}

interface Form {
  readonly id: string;
  readonly categoryId: string;
  readonly name: string;
  readonly fields: readonly FormField[];
}

type Extras = Pick<FormField, "example" | "choices" | "isSecret">;

function fieldOf(
  type: FieldType,
): (label: string, extras?: Extras) => FormField {
  return (label, extras) => ({ label, type, required: false, ...extras });
}

const text = fieldOf("text");
const number = fieldOf("number");
const secret = fieldOf("secret");
const date = fieldOf("date");
const phone = fieldOf("phone");

const DISTRIBUTORS = [
  "Ikeja (IKEDC)",
  "Eko (EKEDC)",
  "Abuja (AEDC)",
  "Ibadan (IBEDC)",
  "Aba (APLE)",
  "Benin (BEDC)",
  "Enugu (EEDC)",
  "Jos (JEDC)",
  "Kaduna (KAEDCO)",
  "Kano (KEDCO)",
  "Port Harcourt (PHEDC)",
  "Yola (YEDC)",
];

const VEHICLE_PAPERS = [
  "Vehicle licence",
  "Roadworthiness",
  "MOT",
  "Proof of ownership",
  "Hackney permit",
];

export const MONTH_AND_YEAR = "MM/YY";

const { banking, ids, electricity, entertainment, insurance, vehicles } =
  DEFAULT_CATEGORY_IDS;

/** Named, so that a scan can fill them. */
export const CARD_FIELDS = {
  number: fieldOf("cardNumber")("Card number"),
  expiry: text("Expiry", { example: MONTH_AND_YEAR }),
};

/** Only a scan adds it: under a typed number, the network is just shown. */
export const CARD_NETWORK = text("Network");

export const PASSPORT_FIELDS = {
  documentNumber: text("Passport number"),
  surname: text("Surname"),
  givenNames: text("Given names"),
  nationality: text("Nationality"),
  birthDate: date("Date of birth"),
  sex: text("Sex"),
  issuingState: text("Issuing country"),
  expiryDate: date("Expiry date"),
};

/** Forms share labels wherever they can, since a value follows its label. */
const FORMS: readonly Form[] = [
  {
    id: "card",
    categoryId: banking,
    name: "Card",
    fields: [
      ...Object.values(CARD_FIELDS),
      fieldOf("cvv")("CVV"),
      text("Name on card"),
      secret("Card PIN"),
    ],
  },
  {
    id: "ng-account",
    categoryId: banking,
    name: "Nigerian account",
    fields: [
      text("Bank", { choices: NIGERIAN_BANKS.map(({ name }) => name) }),
      text("Account name"),
      number("Account number"),
      number("BVN", { isSecret: true }),
    ],
  },
  {
    id: "uk-account",
    categoryId: banking,
    name: "UK account",
    fields: [
      text("Bank"),
      text("Account name"),
      number("Sort code"),
      number("Account number"),
      text("IBAN"),
      text("BIC"),
    ],
  },
  {
    id: "nin",
    categoryId: ids,
    name: "NIN",
    fields: [
      number("NIN", { isSecret: true }),
      text("Full name"),
      text("Tracking ID"),
    ],
  },
  {
    id: "passport",
    categoryId: ids,
    name: "Passport",
    fields: Object.values(PASSPORT_FIELDS),
  },
  {
    id: "drivers-licence",
    categoryId: ids,
    name: "Driver's licence",
    fields: [
      text("Driver's license number"),
      text("Full name"),
      text("Class"),
      date("Issue date"),
      date("Expiry date"),
    ],
  },
  {
    id: "national-insurance",
    categoryId: ids,
    name: "National Insurance",
    fields: [
      text("NI number", { example: "QQ 12 34 56 A" }),
      text("Full name"),
    ],
  },
  {
    id: "prepaid-meter",
    categoryId: electricity,
    name: "Prepaid meter",
    fields: [
      number("Meter number"),
      text("Distributor", { choices: DISTRIBUTORS }),
      text("Account name"),
      text("Address"),
    ],
  },
  {
    id: "uk-supply",
    categoryId: electricity,
    name: "UK supply",
    fields: [
      text("Supplier"),
      text("Account reference"),
      text("MPAN"),
      text("Meter serial number"),
      date("Tariff expiry date"),
    ],
  },
  {
    id: "subscription",
    categoryId: entertainment,
    name: "Subscription",
    fields: [
      text("Subscription"),
      text("Login"),
      secret("Password"),
      secret("Account PIN"),
      date("Renewal date"),
    ],
  },
  {
    id: "dstv-gotv",
    categoryId: entertainment,
    name: "DStv or GOtv",
    fields: [
      number("Smartcard or IUC number"),
      text("Package"),
      text("Account name"),
      date("Renewal date"),
    ],
  },
  {
    id: "policy",
    categoryId: insurance,
    name: "Policy",
    fields: [
      text("Policy number"),
      text("Provider"),
      phone("Provider phone"),
      text("Cover"),
      text("Premium"),
      date("Start date"),
      date("Expiry date"),
    ],
  },
  {
    id: "vehicle",
    categoryId: vehicles,
    name: "Vehicle",
    fields: [
      text("Plate number"),
      text("Make and model"),
      number("Year"),
      text("Chassis number"),
      text("Engine number"),
    ],
  },
  {
    id: "vehicle-paper",
    categoryId: vehicles,
    name: "Vehicle paper",
    fields: [
      text("Paper", { choices: VEHICLE_PAPERS }),
      text("Plate number"),
      text("Document number"),
      date("Expiry date"),
    ],
  },
];

export function formsOf(categoryId: string): Form[] {
  return FORMS.filter((form) => form.categoryId === categoryId);
}

/** The form's fields, or the category's own where it has no such form. */
export function templateOf(
  category: Category,
  formId: string | null,
): readonly FormField[] {
  const form = formsOf(category.id).find(({ id }) => id === formId);
  return form?.fields ?? category.fieldTemplate;
}

import { isSecretField } from "../rules/field";
import type { FieldType, FieldValue } from "../rules/model";
import { wordsOf } from "./labels";

export type FieldShape = Pick<FieldValue, "type" | "isSecret">;

export function shapeOfType(type: FieldType): FieldShape {
  return { type, isSecret: isSecretField({ type }) };
}

export const SECRET = shapeOfType("secret");
export const TEXT = shapeOfType("text");

type Rule = readonly [words: RegExp, shape: FieldShape];

const SECRETS: readonly Rule[] = [
  [
    /\b(?:cvv|cvc|csc|cv|card security code|card verification)\b/,
    shapeOfType("cvv"),
  ],
  [
    /^(?:(?:atm|bank|credit|debit|payment) )?card (?:number|no|num)$|^(?:atm|credit|debit) card$|^pan$/,
    shapeOfType("cardNumber"),
  ],
  [
    /^(?:bvn|nin|bank verification|national identi\w+)(?: number| no)?$/,
    { type: "number", isSecret: true },
  ],
  [
    /pass ?(?:word|wort|code|phrase|key)|secret|pins?\b|\b(?:pass|passe|pa?s+w\w*|pwd?|pword|p w|bvn|nin|puk|ssn|keys?|tokens?|seed|phrase|recovery|backup|security|answers?|credentials?|(?:log ?[io]n|sign ?in) (?:details|info)|memorable|maiden|combination|otp|totp|kennwort|contrasena|senha)\b/,
    SECRET,
  ],
];

/** A label is harmless only if it is made of these words and no others. */
const HARMLESS_WORDS = new Set(
  `a ac acc account acct address agent alias amount and annual apartment at
  authority balance band bank belongs bic billing birth birthdate birthday
  bouquet branch brand broker building by c cardholder category certificate
  chassis city claims class color colour company contact cost country county
  cover currency customer date day dd decoder department description disco
  distribution distributor dob document driver drivers driving dstv due e
  electricity email emergency employer end ends engine evening excess exp
  expiration expire expires expiry family fax fee first floor folder for from
  full gas gender given gotv helpline holder home host hostname iban insurance
  insured insurer issue issued issuer issuing iuc job kind label landlord
  language last licence license limit line location login mail make member
  membership meter middle mileage mobile model month monthly mot mpan mprn
  name names nationality network next nhs ni no nuban num number occupation of
  office on or organisation organization owner package paid paper passport
  payment per personal phone place plan plate policy policyholder port
  postcode premium price profile provider province purchase realm recipient
  ref reference reg region registration renewal renews rent routing second
  serial server service sex site smartcard ssid start state status street
  subscription supplier supply support surname swift tag tags tariff tax tel
  telephone term timezone title to town tracking type until url user username
  ussd valid vehicle version vin web website whatsapp work year yearly zip`.split(
    /\s+/,
  ),
);

/** Words such as "code" and "card" are harmless in these and nowhere else. */
const HARMLESS_PHRASES =
  /\b(?:(?:sort|swift|bic|bank|branch|post|postal|zip|country|ussd|tax) code|wi ?fi name|direct debit|name on card|card (?:holder|type|network|expiry|name)|smart card|s n|(?:tracking|customer|user|member) id)\b/g;

/** With nothing to say what it numbers, it could be a card's. */
const BARE_NUMBER = /^(?:number|num|no)?$/;

const TYPES: readonly Rule[] = [
  [/\bplace\b|\b(?:month|year)$/, TEXT],
  [
    /\b(?:date|dob|birthday|birthdate)\b|\b(?:exp|expiry|expires?|expiration|due|renewal|renews|issued|ends)(?: on)?$|^valid /,
    shapeOfType("date"),
  ],
  [
    /\b(?:phone|mobile|tel|telephone|fax|helpline|whatsapp)(?: number| no)?$/,
    shapeOfType("phone"),
  ],
  [/\b(?:url|website|web site|web address)$/, shapeOfType("url")],
  [
    /\b(?:account|acct?|a c|meter|routing|smartcard|iuc) (?:number|no|num)$|^(?:sort code|nuban|mprn)$/,
    shapeOfType("number"),
  ],
];

/** What a label says of its value. Null when it says nothing for certain. */
export function shapeOfLabel(label: string): FieldShape | null {
  const words = wordsOf(label).join(" ");
  const matches = ([pattern]: Rule): boolean => pattern.test(words);
  const secret = SECRETS.find(matches);
  if (secret) return secret[1];
  const rest = words.replace(HARMLESS_PHRASES, "name").split(" ");
  if (rest.includes("code") || rest.includes("codes")) return SECRET;
  if (BARE_NUMBER.test(words)) return null;
  if (!rest.every((word) => HARMLESS_WORDS.has(word))) return null;
  return TYPES.find(matches)?.[1] ?? TEXT;
}

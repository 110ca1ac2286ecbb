import { fold } from "../rules/text";

const SPELLINGS = new Map(
  "2FA API ATM BIC BVN CVC CVV DD DisCo DOB DStv GOtv IBAN ID IUC MOT MPAN MPRN NHS NI NIN NUBAN OTP PIN PUK SSH SSID SSN SWIFT TIN TOTP TV UK URL USSD VIN"
    .split(" ")
    .map((word) => [word.toLowerCase(), word]),
);

/** Names that apps use inside their files, and what a person calls them. */
const PLAIN_NAMES = new Map([
  ["loginusername", "Username"],
  ["usernamevalue", "Username"],
  ["loginpassword", "Password"],
  ["passwordvalue", "Password"],
  ["loginuri", "URL"],
  ["logintotp", "TOTP"],
  ["otpauth", "One-time code"],
  ["httprealm", "Realm"],
  ["ccnumber", "Card number"],
  ["ccnum", "Card number"],
  ["cccsc", "CVV"],
  ["ccexp", "Expiry"],
  ["ccname", "Name on card"],
  ["firstname", "First name"],
  ["lastname", "Last name"],
  ["cardnumber", "Card number"],
  ["cardholdername", "Name on card"],
  ["expirydate", "Expiry date"],
  ["zipcode", "Postcode"],
]);

const PUNCTUATION = /[\s!-/:-@[-`{-~]+/g;

/** The same for "Login URI", "login_uri" and "loginUri". */
export function keyOf(name: string): string {
  return fold(name).replace(PUNCTUATION, "");
}

export function wordsOf(label: string): string[] {
  return fold(label)
    .replace(/'s\b|[\d₦£€]+/g, " ")
    .split(PUNCTUATION)
    .filter((word) => word !== "");
}

/** "Account number" from "ACCOUNT NUMBER", "account_number" or "accountNumber". */
export function labelOf(name: string): string {
  const plain = PLAIN_NAMES.get(keyOf(name));
  if (plain) return plain;
  const spaced = /^[a-z]\w*$/.test(name)
    ? name.replace(/([a-z])([A-Z])/g, "$1 $2")
    : name;
  const label = spaced
    .normalize("NFC")
    .toLowerCase()
    .replace(/([a-z]{3})(\d)/g, "$1 $2")
    .replace(/[\s_]+/g, " ")
    .trim()
    .replace(
      /[^ ()/]+/g,
      (word) => SPELLINGS.get(word.replaceAll(".", "")) ?? word,
    );
  return label.charAt(0).toUpperCase() + label.slice(1);
}

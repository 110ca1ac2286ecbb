import type { ColumnRole } from "./import-model";

// All that the table reader knows of each app. Headings are as `keyOf` gives them.

type Roles = readonly (readonly [role: ColumnRole, headings: string])[];

export interface AppLayout {
  readonly app: string;
  /** Headings that appear together only in this app's files. */
  readonly marks: string;
  /** Only what the common roles and the field labels would get wrong. */
  readonly roles?: Roles;
  /** The folder that holds everything, which is no use as a category. */
  readonly rootFolder?: RegExp;
  /** An inner name beside each heading, which is no use in a label. */
  readonly innerName?: RegExp;
  /** The cell that marks a row as a folder and not an item. */
  readonly folderMark?: { readonly role: ColumnRole; readonly value: string };
}

/** A sheet with several of these takes its title from the earliest. */
export const TITLE_HEADINGS =
  "title itemname recordname record item name displayname service servicename sitename what label account document description bank bankname provider company site app".split(
    " ",
  );

const COMMON_ROLES: Roles = [
  ["category", "category folder group grouping section"],
  ["notes", "notes note notesplain comments comment remarks remark memo extra"],
  ["link", "url urls uri link links website websites webaddress loginurl"],
  [
    "code",
    "totp otp otpauth otpurl otpuri otpsecret totpsecret totpkey 2fa 2fakey 2fasecret codekey setupkey authenticatorkey onetimepassword onetimecodekey",
  ],
  ["fields", "customfields"],
];

const ONE_PASSWORD_7: Omit<AppLayout, "marks"> = {
  app: "1Password",
  innerName: /\(\w+\)$|^(?:name |address |internet )?\d+: /i,
  roles: [
    ["kind", "type"],
    ["skip", "uuid scope autosubmit ainfo createddate modifieddate"],
  ],
};

/** The first whose marks are all present is the one. */
const LAYOUTS: readonly AppLayout[] = [
  {
    app: "Bitwarden",
    marks: "loginusername loginpassword",
    roles: [
      ["kind", "type"],
      ["category", "collections"],
      ["link", "loginuri"],
      ["code", "logintotp"],
      ["fields", "fields"],
      ["skip", "favorite reprompt archiveddate"],
    ],
  },
  {
    app: "LastPass",
    marks: "extra grouping",
    roles: [["skip", "fav"]],
    folderMark: { role: "link", value: "http://group" },
    rootFolder: /^\(none\)$/,
  },
  {
    app: "LastPass",
    marks: "profilename profilelanguage",
    roles: [
      ["title", "profilename"],
      ["skip", "profilelanguage"],
    ],
  },
  {
    app: "1Password",
    marks: "title favorite archived",
    roles: [["skip", "favorite archived"]],
  },
  { ...ONE_PASSWORD_7, marks: "title uuid" },
  { ...ONE_PASSWORD_7, marks: "title numberccnum" },
  {
    app: "Proton Pass",
    marks: "createtime modifytime",
    roles: [
      ["kind", "type"],
      ["category", "vault"],
      ["link", "autofillurls"],
      ["skip", "createtime modifytime"],
    ],
  },
  {
    app: "NordPass",
    marks: "cardholdername cardnumber folder fullname",
    roles: [
      ["kind", "type"],
      ["category", "sharedfolder"],
      ["link", "additionalurls"],
    ],
    folderMark: { role: "kind", value: "folder" },
  },
  {
    app: "Firefox",
    marks: "httprealm formactionorigin",
    roles: [
      [
        "skip",
        "formactionorigin guid timecreated timelastused timepasswordchanged",
      ],
    ],
  },
  {
    app: "KeePassXC",
    marks: "group title username password url notes",
    roles: [["skip", "icon lastmodified created"]],
    rootFolder: /^(?:Root|Database|Passwords)(?:\/|$)/,
  },
  { app: "Dashlane", marks: "username2 username3" },
  {
    app: "Dashlane",
    marks: "ccnumber accountname",
    roles: [
      ["kind", "type"],
      ["title", "accountname"],
    ],
  },
  {
    app: "Dashlane",
    marks: "type number placeofissue",
    roles: [["kind", "type"]],
  },
  {
    app: "Dashlane",
    marks: "itemname emailtype",
    roles: [
      ["kind", "type"],
      ["title", "itemname"],
    ],
  },
  { app: "Apple Passwords", marks: "title url username password otpauth" },
  {
    app: "Chrome",
    marks: "originurl passwordvalue",
    roles: [["link", "originurl"]],
  },
  { app: "Chrome", marks: "name url username password" },
];

export const SPREADSHEET: AppLayout = { app: "Spreadsheet", marks: "" };

export function layoutOf(keys: readonly string[]): AppLayout {
  const isPresent = (mark: string): boolean => keys.includes(mark);
  return (
    LAYOUTS.find(({ marks }) => marks.split(" ").every(isPresent)) ??
    SPREADSHEET
  );
}

export function listedRole(layout: AppLayout, key: string): ColumnRole | null {
  const listing = [...(layout.roles ?? []), ...COMMON_ROLES].find(
    ([, headings]) => headings.split(" ").includes(key),
  );
  return listing?.[0] ?? null;
}

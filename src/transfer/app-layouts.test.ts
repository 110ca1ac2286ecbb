import Papa from "papaparse";
import { expect, test } from "vitest";

import { read, valuesOf } from "../../test/transfer/reading";

const KEY = "JBSWY3DPEHPK3PXP";
const CODE = `otpauth://totp/Mail?secret=${KEY}`;
const SITE = "https://mail.example/";

function csv(...rows: Record<string, string>[]): string {
  return Papa.unparse(rows);
}

test.each([
  [
    "Bitwarden",
    "folder,favorite,type,name,notes,fields,reprompt,login_uri,login_username,login_password,login_totp",
    `,1,login,mail.example,,,0,${SITE},ada, pw 1,${KEY}`,
  ],
  [
    "1Password",
    "Title,Url,Username,Password,OTPAuth,Favorite,Archived,Tags,Notes",
    `mail.example,${SITE},ada, pw 1,${CODE},false,false,,`,
  ],
  [
    "LastPass",
    "url,username,password,totp,extra,name,grouping,fav",
    `${SITE},ada, pw 1,${KEY},,mail.example,(none),0\nhttp://group,,,,,,Work,0`,
  ],
  [
    "KeePassXC",
    "Group,Title,Username,Password,URL,Notes,TOTP,Icon,Last Modified,Created",
    `Root,mail.example,ada, pw 1,${SITE},,${CODE},0,2027-01-01T10:00:00Z,2027-01-01T10:00:00Z`,
  ],
  [
    "Proton Pass",
    "type,name,url,autofillUrls,email,username,password,note,totp,createTime,modifyTime,vault",
    `login,mail.example,${SITE},"[{""url"":""${SITE}""}]",,ada, pw 1,,${CODE},1700000000,1700000000,`,
  ],
  [
    "Dashlane",
    "username,username2,username3,title,password,note,url,category,otpUrl",
    `ada,,,mail.example, pw 1,,${SITE},,${CODE}`,
  ],
  [
    "NordPass",
    "name,url,username,password,note,cardholdername,cardnumber,folder,full_name,type",
    `mail.example,${SITE},ada, pw 1,,,,,,password\nWork,,,,,,,,,folder`,
  ],
  [
    "Chrome",
    "name,url,username,password,note",
    `mail.example,${SITE},ada, pw 1`,
  ],
  [
    "Firefox",
    "url,username,password,httpRealm,formActionOrigin,guid,timeCreated",
    `${SITE},ada, pw 1,,${SITE},{1-2},1700000000000`,
  ],
  [
    "Apple Passwords",
    "Title,URL,Username,Password,Notes,OTPAuth",
    `mail.example,${SITE},ada, pw 1,,${CODE}`,
  ],
])(
  "a login from %s arrives whole, without the app's bookkeeping",
  (app, headings, rows) => {
    const { format, records, skipped } = read(`${headings}\n${rows}`);
    expect({ format, skipped }).toEqual({ format: app, skipped: [] });
    expect(records).toMatchObject([
      {
        title: "mail.example",
        category: "Logins",
        links: [{ url: SITE }],
        otpSecret: rows.includes(KEY) ? KEY : null,
      },
    ]);
    expect(valuesOf(records[0])).toEqual({
      shown: { Username: "ada" },
      hidden: { Password: " pw 1" },
    });
  },
);

function typedNote(...lines: string[]) {
  const extra = lines.join("\n");
  return read(csv({ url: "http://sn", extra, name: "A", grouping: "" }))
    .records[0];
}

test("a LastPass card is unpacked from its note", () => {
  const record = typedNote(
    "NoteType:Credit Card",
    "Language:en-GB",
    "Number:5061000000000001",
    "Security Code:042",
    "Start Date:,",
    "Expiration Date:March,2029",
    "Notes:Spare card",
    "Kept in: the drawer",
  );
  expect(record).toMatchObject({
    notes: "Spare card\nKept in: the drawer",
    links: [],
  });
  expect(valuesOf(record)).toEqual({
    shown: { Expiry: "03/29" },
    hidden: { "Card number": "5061000000000001", CVV: "042" },
  });
});

test("a LastPass key of many lines stays in one piece, and a phone is unwrapped", () => {
  const key = "-----BEGIN KEY-----\nProc-Type: 4\nabcd\n-----END KEY-----";
  const record = typedNote(
    "NoteType:Custom_12",
    `Private Key:${key}`,
    'Phone:{"num":"2348031234567","ext":"","cc3l":"NGA"}',
  );
  expect(valuesOf(record)).toEqual({
    shown: { Phone: "2348031234567" },
    hidden: { "Private Key": key },
  });
});

function protonItem(type: string, note: object): Record<string, string> {
  const times = { createTime: "1", modifyTime: "1" };
  return { type, name: "A", note: JSON.stringify(note), ...times };
}

test("Proton Pass cards and identities are unpacked from their notes", () => {
  const safe = { fieldName: "Bank", type: "hidden", data: { content: "77" } };
  const { records } = read(
    csv(
      protonItem("creditCard", {
        cardType: 0,
        number: "5061000000000001",
        verificationNumber: "042",
        expirationDate: "2029-03",
        pin: "0007",
        note: "Spare card",
      }),
      protonItem("identity", {
        fullName: "Ada Obi",
        socialSecurityNumber: "123",
        extraSections: [{ sectionName: "More", sectionFields: [safe] }],
        note: "",
      }),
    ),
  );
  expect(records.map(({ notes }) => notes)).toEqual(["Spare card", ""]);
  expect(records.map(valuesOf)).toEqual([
    {
      shown: { Expiry: "03/29" },
      hidden: { "Card number": "5061000000000001", CVV: "042", PIN: "0007" },
    },
    {
      shown: { "Full name": "Ada Obi" },
      hidden: { "Social security number": "123", Bank: "77" },
    },
  ]);
});

test("a Dashlane card's code is a CVV, and its month and year are one expiry", () => {
  const [record] = read(
    "type,account_name,cc_number,code,expiration_month,expiration_year\npayment_card,Verve,5061,042,3,2029",
  ).records;
  expect(record).toMatchObject({ title: "Verve", category: "Banking" });
  expect(valuesOf(record)).toEqual({
    shown: { Expiry: "03/29" },
    hidden: { "Card number": "5061", CVV: "042" },
  });
});

test("Bitwarden's packed fields and addresses come apart, and an unusable key is kept hidden", () => {
  const { records, warnings } = read(
    csv({
      name: "Games",
      fields: "Branch: Ikeja\nFirst school: St Anne: Ibadan",
      login_uri:
        "https://a.example/?q=1,2, https://b.example,androidapp://com.a",
      login_username: "",
      login_password: "",
      login_totp: `steam://${KEY}`,
    }),
  );
  expect(records[0]).toMatchObject({
    links: [{ url: "https://a.example/?q=1,2" }, { url: "https://b.example/" }],
    otpSecret: null,
  });
  expect(valuesOf(records[0])).toEqual({
    shown: { Branch: "Ikeja", URL: "androidapp://com.a" },
    hidden: {
      "First school": "St Anne: Ibadan",
      "One-time code key": `steam://${KEY}`,
    },
  });
  expect(warnings[0]?.reason).toContain("Steam codes are not supported");
});

test("two CRs before each LF leave nothing on a password", () => {
  const text = `name,url,username,password\r\r\nMail,${SITE},ada,hunter2\r\r\n`;
  expect(valuesOf(read(text).records[0]).hidden).toEqual({
    Password: "hunter2",
  });
});

test("a card from 1Password 7 on a Mac is read, despite the quoting of its tags", () => {
  const { format, records } = read(
    [
      '"Created Date","number(ccnum)","Tags","Title","Type","verification number(cvv)",',
      '"1700000000","4111111111111111","{(\n    \\"Our home\\",\n    Ada\n)}","Visa","Credit Card","027",',
    ].join("\n"),
  );
  expect(format).toBe("1Password");
  expect(valuesOf(records[0])).toEqual({
    shown: { Tags: "Our home, Ada" },
    hidden: { "Card number": "4111111111111111", CVV: "027" },
  });
});

import { shiftDay, today } from "../src/rules/dates";
import type { Repeat } from "../src/rules/model";
import { letterPdf, licencePng } from "./sample-files";
import type { RecordSeed } from "./seed";

const IDS = "IDs and Licenses";
const NAME = "Folasade Adeyemi";

/** Every name and number is made up. Dates lie a fixed distance from `now`. */
export function sampleRecords(now: number): RecordSeed[] {
  const inDays = (days: number) => shiftDay(today(now), days, "day");
  const remind = (title: string, days: number, repeat: Repeat = "none") => ({
    title,
    fireAt: `${inDays(days)}T09:00`,
    repeat,
  });

  return [
    {
      title: "GTBank current",
      formId: "ng-account",
      fields: {
        Bank: "GTBank",
        "Account name": NAME,
        "Account number": "0123456785",
        BVN: "22184730956",
      },
      notes: "Salary account. Daily transfer limit is ₦1,000,000.",
      otpSecret: "JBSWY3DPEHPK3PXP",
      links: [{ label: "Internet banking", url: "https://www.gtbank.com/" }],
      attachments: { "Account letter.pdf": letterPdf() },
    },
    {
      title: "Zenith debit card",
      formId: "card",
      fields: {
        "Card number": "4111111111111111",
        Expiry: "08/29",
        Network: "Visa",
        CVV: "482",
        "Name on card": NAME,
        "Card PIN": "5083",
      },
      reminders: [remind("Card expires", 900)],
    },
    {
      title: "NatWest current",
      formId: "uk-account",
      fields: {
        Bank: "NatWest",
        "Account name": NAME,
        "Sort code": "601613",
        "Account number": "31926819",
        IBAN: "GB29NWBK60161331926819",
        BIC: "NWBKGB2L",
      },
    },
    {
      title: "Driver's licence",
      category: IDS,
      formId: "drivers-licence",
      owner: "Me",
      fields: {
        "Driver's license number": "LSD48213AA07",
        "Full name": NAME,
        Class: "B",
        "Expiry date": inDays(26),
      },
      reminders: [remind("Renew driver's licence", 12)],
      attachments: { "Licence front.png": licencePng() },
    },
    {
      title: "International passport",
      category: IDS,
      formId: "passport",
      owner: "Me",
      fields: {
        "Passport number": "B50318274",
        Surname: "Adeyemi",
        "Given names": "Folasade",
        "Date of birth": "1989-04-17",
        "Expiry date": inDays(1520),
      },
      reminders: [
        remind("Passport expires in 9 months", 1246),
        remind("Passport expires in 6 months", 1338),
      ],
    },
    {
      title: "International passport",
      category: IDS,
      formId: "passport",
      owner: "Mum",
      fields: {
        "Passport number": "A09472615",
        Surname: "Adéyẹmí",
        "Given names": "Bọ́láńlé",
        "Expiry date": inDays(-19),
      },
    },
    {
      title: "NIN",
      category: IDS,
      formId: "nin",
      owner: "Me",
      fields: { NIN: "70315928446", "Full name": NAME },
    },
    {
      title: "National Insurance",
      category: IDS,
      formId: "national-insurance",
      owner: "Me",
      fields: { "NI number": "AB123456C", "Full name": NAME },
    },
    {
      title: "Ikeja home meter",
      category: "Electricity",
      formId: "prepaid-meter",
      fields: {
        "Meter number": { value: "45071928365", isPinned: true },
        Distributor: "Ikeja (IKEDC)",
        Address: "14 Adeniyi Jones Avenue, Ikeja",
      },
    },
    {
      title: "Peckham flat",
      category: "Electricity",
      formId: "uk-supply",
      fields: {
        Supplier: "Octopus Energy",
        "Account reference": "A-7C41E9B2",
        MPAN: "1312345678907",
      },
    },
    {
      title: "DStv living room",
      category: "Entertainment",
      formId: "dstv-gotv",
      fields: { "Smartcard or IUC number": "7029461835", Package: "Compact" },
      reminders: [remind("Pay for DStv", 4, "monthly")],
    },
    {
      title: "Prime Video",
      category: "Entertainment",
      formId: "subscription",
      fields: {
        Login: "sade@example.com",
        Password: "v7#Kq2-mZ9!tLw4e",
        "Account PIN": "26140",
      },
      otpSecret: "KRUGKIDROVUWG2ZAMJZG653OEBTG66BA",
      links: [{ label: "Account", url: "https://www.primevideo.com/" }],
    },
    {
      title: "Leadway motor cover",
      category: "Insurance",
      formId: "policy",
      fields: {
        "Policy number": "MOT/LA/26/048213",
        Provider: "Leadway Assurance",
        "Provider phone": "+234 700 000 0142",
        Premium: "₦185,000 a year",
        "Expiry date": inDays(142),
      },
      reminders: [remind("Renew car insurance", 114, "yearly")],
    },
    {
      title: "Toyota Corolla",
      category: "Vehicles",
      formId: "vehicle",
      fields: {
        "Plate number": "KJA-482FG",
        Year: "2018",
        "Chassis number": "JTDBR32E720123456",
      },
    },
    {
      title: "Corolla roadworthiness",
      category: "Vehicles",
      formId: "vehicle-paper",
      fields: {
        Paper: "Roadworthiness",
        "Document number": "RW-2026-771204",
        "Expiry date": inDays(51),
      },
      reminders: [remind("Book the roadworthiness test", 23, "yearly")],
    },
  ];
}

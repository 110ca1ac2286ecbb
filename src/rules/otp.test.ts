import { createHmac } from "node:crypto";

import fc from "fast-check";
import { describe, expect, it } from "vitest";

import cases from "../../test/cases/otp.json";
import hotp from "../../test/cases/rfc4226-hotp.json";
import base32 from "../../test/cases/rfc4648-base32.json";
import totp from "../../test/cases/rfc6238-totp.json";
import {
  otpCode,
  otpNamesOf,
  otpSettingsOf,
  otpSetupOf,
  parseOtpSetup,
  type OtpSetup,
} from "./otp";

const KEY = "JBSWY3DPEHPK3PXP";
const LINK = `otpauth://totp/Bank:ada?secret=${KEY}`;

function setupOf(text: string): OtpSetup {
  const parsed = parseOtpSetup(text);
  if (!parsed.ok) throw new Error(parsed.message);
  return parsed.value;
}

describe("otpCode", () => {
  it.each(totp.vectors)(
    "gives RFC 6238's $algorithm code at $time",
    (vector) => {
      const { secretBase32, algorithm, time, code } = vector;
      const link = `otpauth://totp/a?secret=${secretBase32}&digits=8&algorithm=${algorithm}`;
      expect(otpCode(setupOf(link), time)).toBe(code);
    },
  );

  it.each(hotp.vectors)(
    "holds RFC 4226's code through step $counter",
    (vector) => {
      const setup = setupOf(vector.secretBase32);
      expect(otpCode(setup, vector.counter * 30)).toBe(vector.code);
      expect(otpCode(setup, vector.counter * 30 + 29.9)).toBe(vector.code);
    },
  );

  it.each(base32.vectors.slice(1))(
    "keys the code with RFC 4648's $text",
    (vector) => {
      const mac = createHmac("sha1", vector.text)
        .update(new Uint8Array(8))
        .digest();
      const number = mac.readUInt32BE(mac.readUInt8(19) % 16) % 2 ** 31;
      expect(Number(otpCode(setupOf(vector.base32), 0))).toBe(number % 1e6);
    },
  );
});

describe("parseOtpSetup", () => {
  const accepted = cases.filter(
    ({ expected }) => expected.ok && !expected.mayRefuse,
  );

  it.each(accepted)("reads $name", ({ input, time, expected }) => {
    const setup = setupOf(input);
    expect({ ok: true, ...setup, code: otpCode(setup, time) }).toMatchObject(
      expected,
    );
  });

  it.each(cases.filter((each) => !accepted.includes(each)))(
    "refuses $name",
    ({ input, expected }) => {
      expect(parseOtpSetup(input)).toEqual({
        ok: false,
        reason: expected.reason ?? "unsupported-settings",
        message: expect.stringContaining(
          expected.message ?? expected.messageNames ?? "not supported",
        ),
      });
    },
  );

  it.each([
    "jbsw\u00a0y3dp\tehpk\n3pxp\n",
    "JBSW–Y3DP–EHPK–3PXP\u200b==",
    "otpauth://totp/a?secret=JBSW+Y3DP%20EHPK 3PXP",
    `\u202a${KEY}\u202c`,
    `otpauth://totp?secret=${KEY}`,
    `otpauth://totp/?SECRET=${KEY}&`,
    `otpauth://totp/100% Bank #2?secret=${KEY}#top`,
    `${LINK}&digits=&algorithm=SHA-1&image=https://a.example/b?c=d`,
  ])("finds the key in %j", (text) => {
    expect(setupOf(text)).toMatchObject({
      secret: KEY,
      algorithm: "SHA1",
      digits: 6,
    });
  });

  it("honours settings in a link copied from a page's source", () => {
    const setup = setupOf(`${LINK}&amp;Digits=8&amp;algorithm=HmacSHA256`);
    expect(setup).toMatchObject({ digits: 8, algorithm: "SHA256" });
  });

  it.each([
    ["", "Invalid setup key"],
    [`${KEY}A`, "Invalid setup key"],
    ["2345 6723", "Invalid setup key"],
    [`${LINK}&issuer=A\n${LINK}&digits=8`, "Invalid setup key"],
    ["JBSW=Y3DP", "Invalid setup key"],
    ["JBSWY3DPEHPK3Pß", "Invalid setup key"],
    [`https://example.com/?secret=${KEY}`, "Invalid setup key"],
    [`${LINK}&digits=6&digits=8`, "Invalid setup key"],
    [`${LINK}&algorithm=MD5`, "Codes made with MD5 are not supported"],
    [`${LINK}&period=15`, "Codes that last 15 seconds are not supported"],
    [`${LINK}&digits=7`, "Codes of 7 digits are not supported"],
    [`${LINK}&encoder=steam`, "Steam codes are not supported"],
    [`otpauth://motp/a?secret=${KEY}`, "MOTP codes are not supported"],
  ])("gives no code for %j", (text, message) => {
    expect(parseOtpSetup(text)).toMatchObject({ ok: false, message });
  });

  it("never throws, whatever follows the scheme", () => {
    const noise = fc.string({ unit: "binary" });
    fc.assert(
      fc.property(noise, noise, (label, query) => {
        const link = `otpauth://totp/${label}?secret=${KEY}&${query}`;
        expect(() => parseOtpSetup(link)).not.toThrow();
      }),
      { seed: 6238 },
    );
  });
});

it("names the owner of a link that it refuses", () => {
  const link = `otpauth://hotp/A%3AB:%20ada?secret=${KEY}&issuer=A%3AB`;
  expect(otpNamesOf(link)).toEqual({ issuer: "A:B", account: "ada" });
});

it("keeps every setting on the way through a record", () => {
  const setup = setupOf(
    `otpauth://totp/?secret=${KEY}&digits=8&period=60&algorithm=SHA512`,
  );
  expect(otpSetupOf(otpSettingsOf(setup))).toEqual(setup);
  expect(otpSetupOf(otpSettingsOf(null))).toBeNull();
});

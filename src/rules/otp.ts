import { Secret, TOTP } from "otpauth/slim";

import { fail, succeed, type Failure, type Success } from "../ports/result";
import type { OtpAlgorithm, OtpSettings } from "./model";
import { NO_OTP } from "./record";
import { asTyped } from "./text";

export interface OtpSetup {
  /** Base32 in capitals, without spaces or padding. */
  readonly secret: string;
  readonly algorithm: OtpAlgorithm;
  readonly digits: OtpSettings["otpDigits"];
  readonly period: OtpSettings["otpPeriod"];
  /** Empty unless a link named it, as is `account`. */
  readonly issuer: string;
  readonly account: string;
}

type OtpReason = "invalid-key" | "unsupported-type" | "unsupported-settings";

interface OtpFailure extends Failure<OtpReason> {
  readonly message: string;
}

type Parsed = Success<OtpSetup> | OtpFailure;

const ALGORITHMS = ["SHA1", "SHA256", "SHA512"] as const;
const DIGITS = [6, 8] as const;
const PERIODS = [30, 60] as const;

const USUAL = {
  algorithm: NO_OTP.otpAlgorithm,
  digits: NO_OTP.otpDigits,
  period: NO_OTP.otpPeriod,
  issuer: "",
  account: "",
};

const LINK = /^otpauth:\/\/([^/?]*)\/?([^?]*)\??(.*)$/is;
const SPACING = /[\s-]/g;
/** The code itself, or two links whose settings would mix. */
const NOT_ONE_KEY = /^[\d\s]{1,9}$|\sotpauth:/i;

/** Whole bytes never leave 1, 3 or 6 characters over. */
const IMPOSSIBLE_REMAINDERS = new Set([1, 3, 6]);

const INVALID_KEY = refusal("invalid-key", "Invalid setup key");

const OTHER_KINDS: readonly (readonly [RegExp, string])[] = [
  [/^otpauth:\/\/hotp/i, "Counter-based (HOTP) codes are not supported"],
  [
    /^(?:otpauth:\/\/steam|steam:)|[?&;]encoder=steam/i,
    "Steam codes are not supported",
  ],
  [
    /^otpauth-migration:/i,
    "This is a Google Authenticator export. Use Import in Settings.",
  ],
];

/** Reads a typed key or an otpauth link, refusing what it cannot honour. */
export function parseOtpSetup(text: string): Parsed {
  const typed = text.trim();
  const otherKind = OTHER_KINDS.find(([shape]) => shape.test(typed));
  if (otherKind) return refusal("unsupported-type", otherKind[1]);
  if (NOT_ONE_KEY.test(typed)) return INVALID_KEY;

  const link = LINK.exec(typed);
  if (!link) return parseKey(typed);
  const [, kind = "", label = "", query = ""] = link;
  if (kind.toLowerCase() === "totp") return parseTotpLink(label, query);
  if (!/^[a-z]{3,10}$/i.test(kind)) return INVALID_KEY;
  const message = `${kind.toUpperCase()} codes are not supported`;
  return refusal("unsupported-type", message);
}

/** Whose code a link says it is, even a link that is refused. */
export function otpNamesOf(text: string): Pick<OtpSetup, "issuer" | "account"> {
  const [, , label = "", query = ""] = LINK.exec(text.trim()) ?? [];
  return namesOf(label, paramsOf(query)?.get("issuer"));
}

export function otpCode(
  setup: Omit<OtpSetup, "issuer" | "account">,
  unixSeconds: number,
): string {
  return TOTP.generate({
    secret: Secret.fromBase32(setup.secret),
    algorithm: setup.algorithm,
    digits: setup.digits,
    period: setup.period,
    timestamp: unixSeconds * 1000,
  });
}

export function otpSetupOf(settings: OtpSettings): OtpSetup | null {
  if (settings.otpSecret === null) return null;
  return {
    ...USUAL,
    secret: settings.otpSecret,
    algorithm: settings.otpAlgorithm,
    digits: settings.otpDigits,
    period: settings.otpPeriod,
  };
}

export function otpSettingsOf(setup: OtpSetup | null): OtpSettings {
  if (setup === null) return NO_OTP;
  return {
    otpSecret: setup.secret,
    otpAlgorithm: setup.algorithm,
    otpDigits: setup.digits,
    otpPeriod: setup.period,
  };
}

/** An impossible length is a typing slip here. In a link, it is the issuer's. */
function parseKey(typed: string): Parsed {
  const secret = bareKey(typed);
  if (secret === null || IMPOSSIBLE_REMAINDERS.has(secret.length % 8)) {
    return INVALID_KEY;
  }
  return succeed({ ...USUAL, secret });
}

function bareKey(typed: string): string | null {
  const key = /^([a-z2-7]{2,})=*$/i.exec(asTyped(typed).replace(SPACING, ""));
  return key?.[1]?.toUpperCase() ?? null;
}

// otpauth's own reader refuses links that issuers do hand out: a spaced key,
// no label, a stray "&" or "%".
function parseTotpLink(label: string, query: string): Parsed {
  const params = paramsOf(query);
  const secret = bareKey(params?.get("secret") ?? "");
  if (params === null || secret === null) return INVALID_KEY;

  const hash = params.get("algorithm")?.toUpperCase() ?? USUAL.algorithm;
  const length = params.get("digits") ?? USUAL.digits;
  const seconds = params.get("period") ?? USUAL.period;

  const algorithm = ALGORITHMS.find(
    (known) => known === hash.replace(/^HMAC|[-_ ]/g, ""),
  );
  const digits = DIGITS.find((known) => known === Number(length));
  const period = PERIODS.find((known) => known === Number(seconds));
  if (!algorithm) return unsupported(`made with ${hash}`);
  if (!digits) return unsupported(`of ${length} digits`);
  if (!period) return unsupported(`that last ${seconds} seconds`);

  const names = namesOf(label, params.get("issuer"));
  return succeed({ secret, algorithm, digits, period, ...names });
}

/** Null if a setting is given two ways, since either guess could be wrong. */
function paramsOf(query: string): Map<string, string> | null {
  const params = new Map<string, string>();
  const pairs = query.replace(/&amp;/gi, "&").replace(/#[^&=]*$/, "");
  for (const [key, text] of new URLSearchParams(pairs)) {
    const name = key.trim().toLowerCase();
    const value = text.trim();
    if (value === "") continue;
    if (name !== "issuer" && (params.get(name) ?? value) !== value) return null;
    params.set(name, value);
  }
  return params;
}

function namesOf(
  label: string,
  issuer: string | undefined,
): Pick<OtpSetup, "issuer" | "account"> {
  const text = decoded(label);
  const colon =
    issuer && text.startsWith(`${issuer}:`) ? issuer.length : text.indexOf(":");
  return {
    issuer: issuer ?? text.slice(0, Math.max(colon, 0)).trim(),
    account: text.slice(colon + 1).trim(),
  };
}

function decoded(label: string): string {
  try {
    return decodeURIComponent(label);
  } catch {
    return label;
  }
}

function unsupported(kind: string): OtpFailure {
  return refusal("unsupported-settings", `Codes ${kind} are not supported`);
}

function refusal(reason: OtpReason, message: string): OtpFailure {
  return { ...fail(reason), message };
}

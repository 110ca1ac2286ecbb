import { fail, succeed, type Failure, type Success } from "../ports/result";

export interface LinkFailure extends Failure<"not-a-web-address"> {
  readonly message: string;
}

const REFUSED: LinkFailure = {
  ...fail("not-a-web-address"),
  message: "Enter a web address",
};

/** One line, with no space in the host and no second scheme in it. */
const WITH_SCHEME = /^https?:\/\/(?![^/?#]*:\/\/)[^\s/\\?#]+(?:[/\\?#].*)?$/i;
const SECOND_ADDRESS = /\s(?:https?:\/\/|www\.)/i;
/** Chat apps put these unseen marks around a link. */
const MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;
const BARE_DOMAIN =
  /^(?:[^\s./\\?#:@]+\.)+[^\s\d./\\?#:@][^\s./\\?#:@]+(?::\d+)?(?:[/?#]\S*)?$/;
const BARE_IP = /^(?:\d{1,3}\.){3}\d{1,3}(?::\d+)?(?:[/?#]\S*)?$/;
const HOST = /^(?:(?:[\w\u00a1-\uffff-]+(?:\.|$))+|\[[\da-f:]+\])$/;

/** The phone's URL may leave letters as typed where a browser gives "xn--". */
const LOOKALIKE_HOST = /(?:^|\.)xn--|[^ -~]/;

/** Accepts http and https only, and completes a bare domain with https. */
export function parseLink(text: string): Success<string> | LinkFailure {
  const typed = text.replace(MARKS, "").trim();
  if (SECOND_ADDRESS.test(typed)) return REFUSED;
  const isBare = BARE_DOMAIN.test(typed) || BARE_IP.test(typed);
  const address = isBare ? `https://${typed}` : typed;
  const url = WITH_SCHEME.test(address) ? urlOf(address) : null;
  return url && HOST.test(url.hostname) ? succeed(url.href) : REFUSED;
}

/**
 * Where a link really leads. It is unusual if it could pass for another site,
 * through letters that look like plain ones or a name ahead of an "@".
 */
export function linkHost(address: string): {
  host: string;
  isUnusual: boolean;
} {
  const url = urlOf(address);
  if (!url) return { host: address, isUnusual: true };
  const hasLogin = url.username !== "" || url.password !== "";
  return {
    host: url.host,
    isUnusual: hasLogin || LOOKALIKE_HOST.test(url.hostname),
  };
}

function urlOf(address: string): URL | null {
  try {
    return new URL(address);
  } catch {
    return null;
  }
}

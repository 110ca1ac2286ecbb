import { createRequire } from "node:module";

import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import { URL as NewestPhoneUrl } from "whatwg-url-minimum";

import cases from "../../test/cases/links.json";
import { linkHost, parseLink } from "./link";

const fromExpo = createRequire(
  createRequire(import.meta.url).resolve("expo/package.json"),
);

describe.each([
  ["a browser's URL", URL],
  ["the URL that Expo ships", fromExpo("whatwg-url-minimum").URL],
  ["that URL's newest release", NewestPhoneUrl],
])("with %s", (_, implementation) => {
  beforeAll(() => {
    vi.stubGlobal("URL", implementation);
  });
  afterAll(() => {
    vi.unstubAllGlobals();
  });

  it.each(cases)("handles $name", ({ input, expected: { url, ...rest } }) => {
    expect(parseLink(input)).toMatchObject(url ? { value: url } : rest);
  });

  it.each([
    ["www.gov.uk/mot?a=b", "https://www.gov.uk/mot?a=b"],
    ["Example.com.ng:8443/pay", "https://example.com.ng:8443/pay"],
    [
      "example.com/?to=https://a.example",
      "https://example.com/?to=https://a.example",
    ],
    ["192.168.0.1", "https://192.168.0.1/"],
    ["\u200ehttps://example.com/a\u200b", "https://example.com/a"],
    ["http://router/", "http://router/"],
    ["https://example.com/my bill\n", "https://example.com/my%20bill"],
  ])("accepts %j", (text, value) => {
    expect(parseLink(text)).toEqual({ ok: true, value });
  });

  it.each([
    "bank",
    "3.14",
    "help@example.com",
    "tel:0800",
    "data:text/html,hello",
    "file:///notes.txt",
    "intent://example.com",
    "java\nscript:void(0)",
    "httpx://example.com",
    "https://my bank.com",
    "https://exam\nple.com",
    "https://https://example.com",
    "https://a.examplehttps://a.example",
    "https://a.example/ https://b.example",
    "https://.",
    "https://a..b",
    "https://example,com",
    "https://example.com:99999",
  ])("refuses %j", (text) => {
    expect(parseLink(text)).toMatchObject({ message: "Enter a web address" });
  });

  it("gives the real host, and flags one in disguise", () => {
    expect(linkHost("https://bank.example/a")).toEqual({
      host: "bank.example",
      isUnusual: false,
    });
    expect(linkHost("https://bank.example@other.example/")).toEqual({
      host: "other.example",
      isUnusual: true,
    });
    const cyrillic = parseLink("b\u0430nk.example");
    expect(cyrillic.ok && linkHost(cyrillic.value).isUnusual).toBe(true);
  });
});

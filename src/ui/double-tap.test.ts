import { beforeEach, expect, test } from "vitest";

import { takeTap, type TapEvent } from "./double-tap";

let start = 0;
beforeEach(() => void (start += 60_000));

function touch(ms: number, pageX = 100, detail?: number): TapEvent {
  return { nativeEvent: { pageX, pageY: 50, timestamp: start + ms, detail } };
}

test("a finger's second tap is dropped, and does not put off the next", () => {
  const taps = [touch(0), touch(250, 108), touch(450)];
  expect(taps.map((tap) => takeTap(tap))).toEqual([true, false, true]);
});

test("a quick tap on the neighbouring control counts", () => {
  expect([takeTap(touch(0)), takeTap(touch(150, 144))]).toEqual([true, true]);
});

test("a PIN key repeats, but not from the tap that opened its pad", () => {
  expect(takeTap(touch(0))).toBe(true);
  expect(takeTap(touch(150), true)).toBe(false);
  expect(takeTap(touch(1000), true)).toBe(true);
  expect(takeTap(touch(1100), true)).toBe(true);
  expect(takeTap(touch(1200))).toBe(false);
});

test("a mouse is believed about which clicks are double", () => {
  const clicks = [touch(0, 100, 1), touch(50, 100, 1), touch(500, 100, 2)];
  expect(clicks.map((click) => takeTap(click))).toEqual([true, true, false]);
});

test("a press without a touch, such as Android's back, always counts", () => {
  expect([takeTap(touch(0)), takeTap(undefined)]).toEqual([true, true]);
});

import {
  afterEach,
  beforeEach,
  describe,
  expect,
  it,
  jest,
} from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";

import { createCamera } from "../../src/device/camera";
import { readFrame } from "../../src/device/read-frame";
import type { CameraProps } from "../../src/ports/views";
import { sheets } from "./fakes/sheets";
import { system } from "./fakes/system";

const camera = createCamera(readFrame);
const release = jest.fn();
const shoot = jest.fn<(options: object) => Promise<object>>();

function shotAfter(ms: number): Promise<object> {
  return new Promise((resolve) => setTimeout(resolve, ms, { release }));
}

function mount(reads: CameraProps["reads"]) {
  const handlers = { onRead: jest.fn(), onFailure: jest.fn() };
  render(<camera.Preview reads={reads} {...handlers} />);
  return handlers;
}

function pass(ms: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

async function scanFor(ms: number, reads: CameraProps["reads"] = "card") {
  const handlers = mount(reads);
  fireEvent(screen.root, "cameraReady");
  await pass(ms);
  return handlers;
}

beforeEach(() => {
  jest.useFakeTimers();
  release.mockReset();
  shoot.mockReset().mockImplementation(() => shotAfter(500));
  Object.assign(CameraView.prototype, { takePictureAsync: shoot });
});

afterEach(() => {
  jest.useRealTimers();
});

it("reports a refused permission", async () => {
  sheets.allowsCamera = false;
  expect(await camera.requestPermission()).toBe("refused");
});

it("reads a QR code from the live picture, with no shot", async () => {
  const { onRead } = await scanFor(1000, "qr");
  fireEvent(screen.root, "barcodeScanned", {
    nativeEvent: { type: "qr", data: "otpauth://totp/a" },
  });
  expect(onRead.mock.calls).toEqual([[["otpauth://totp/a"]]]);
  expect(shoot).not.toHaveBeenCalled();
});

describe("reading text", () => {
  it("does not shoot before the camera is ready", async () => {
    mount("card");
    await pass(5000);
    expect(shoot).not.toHaveBeenCalled();
  });

  it("takes one silent shot at a time, in memory", async () => {
    await scanFor(499);
    expect(shoot.mock.calls).toEqual([
      [{ pictureRef: true, shutterSound: false }],
    ]);
  });

  it("stops when it is closed, and frees every picture", async () => {
    const { onRead } = await scanFor(1000);
    screen.unmount();
    await pass(5000);
    expect(onRead).toHaveBeenCalledTimes(1);
    expect(shoot).toHaveBeenCalledTimes(2);
    expect(release).toHaveBeenCalledTimes(2);
  });

  it("puts the shuffled groups of a slanted number in order", async () => {
    const size = { width: 0.15, height: 0.05 };
    system.textInView = [
      { text: "08/29", left: 0.4, top: 0.6, ...size },
      { text: "4444", left: 0.7, top: 0.44, ...size },
      { text: "5555", left: 0.1, top: 0.5, ...size },
      { text: "3333", left: 0.5, top: 0.46, ...size },
      { text: "2222", left: 0.3, top: 0.48, ...size },
    ];
    const { onRead } = await scanFor(500);
    expect(onRead).toHaveBeenCalledWith(["5555 2222 3333 4444", "08/29"]);
  });

  it("keeps a passport's two slanted lines apart", async () => {
    const size = { width: 0.9, height: 0.1 };
    system.textInView = [
      { text: "L898902C36UTO", left: 0.04, top: 0.53, ...size },
      { text: "P<UTOERIKSSON", left: 0.05, top: 0.5, ...size },
    ];
    const { onRead } = await scanFor(500, "passport");
    expect(onRead).toHaveBeenCalledWith(["P<UTOERIKSSON", "L898902C36UTO"]);
  });

  it("goes on after a shot that hangs", async () => {
    shoot.mockImplementationOnce(() => shotAfter(60_000));
    const { onRead, onFailure } = await scanFor(6000);
    expect(onRead).toHaveBeenCalled();
    expect(onFailure).not.toHaveBeenCalled();
  });

  it("gives up once on a camera that keeps failing", async () => {
    shoot.mockRejectedValue(new Error("Image could not be captured"));
    const { onFailure } = await scanFor(60_000);
    expect(onFailure).toHaveBeenCalledTimes(1);
  });
});

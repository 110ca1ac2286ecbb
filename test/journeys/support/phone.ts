import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import type { DevControls } from "../../../dev/browser/controls-api";

export interface TestFile {
  readonly name: string;
  readonly buffer: Buffer;
  readonly mimeType?: string;
}

type Step = () => Promise<unknown>;

/** All that lies around the app: the clock, camera, clipboard and sheets. */
export class Phone {
  constructor(private readonly page: Page) {}

  /** Works one of the dev panel's controls. */
  control<Name extends keyof DevControls>(
    name: Name,
    ...args: Parameters<DevControls[Name]>
  ): Promise<Awaited<ReturnType<DevControls[Name]>>> {
    const call: [keyof DevControls, unknown[]] = [name, args];
    return this.page.evaluate(
      ([method, values]) =>
        Reflect.apply(window.papertinDev[method], undefined, values),
      call,
    );
  }

  /** The user switches to another app. */
  leave(): Promise<void> {
    return this.setVisibility("hidden");
  }

  comeBack(): Promise<void> {
    return this.setVisibility("visible");
  }

  /** No timer fires meanwhile, just as on a phone. */
  async stayAway(ms: number): Promise<void> {
    await this.leave();
    await this.control("passTime", ms);
    await this.comeBack();
  }

  async setTheme(colorScheme: "light" | "dark"): Promise<void> {
    await this.page.emulateMedia({ colorScheme });
    // The page hears of it in one frame, and has redrawn once it is idle.
    await this.page.evaluate(async () => {
      await new Promise((done) => requestAnimationFrame(done));
      await new Promise((done) => requestIdleCallback(done, { timeout: 500 }));
    });
  }

  clipboard(): Promise<string> {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** Answers the picker that `open` brings up. */
  async pick(file: TestFile, open: Step): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      open(),
    ]);
    await chooser.setFiles({ mimeType: "application/octet-stream", ...file });
  }

  /** The file that `share` hands to the share sheet. */
  async receive(share: Step): Promise<TestFile> {
    const [download] = await Promise.all([
      this.page.waitForEvent("download", { timeout: 60_000 }),
      share(),
    ]);
    const buffer = await readFile(await download.path());
    return { name: download.suggestedFilename(), buffer };
  }

  /** Allows the camera and holds a PNG before it, until the next or a restart. */
  async showToCamera(png: Uint8Array): Promise<void> {
    await this.page.context().grantPermissions(["camera"]);
    await this.page.evaluate(async (bytes) => {
      const picture = await createImageBitmap(new Blob([bytes]));
      const isFirst = window.cameraScene === undefined;
      const canvas = (window.cameraScene ??= document.createElement("canvas"));
      const pen = canvas.getContext("2d");
      canvas.width = picture.width;
      canvas.height = picture.height;
      pen?.drawImage(picture, 0, 0);
      // A canvas sends a frame only when it is drawn on.
      if (isFirst) setInterval(() => pen?.drawImage(canvas, 0, 0), 200);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    }, new Uint8Array(png));
  }

  private setVisibility(state: DocumentVisibilityState): Promise<void> {
    return this.page.evaluate((value) => {
      Object.defineProperty(document, "visibilityState", {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event("visibilitychange"));
    }, state);
  }
}

declare global {
  interface Window {
    cameraScene?: HTMLCanvasElement;
  }
}

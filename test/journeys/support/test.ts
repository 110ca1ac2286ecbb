import {
  type BrowserContext,
  expect,
  test as playwrightTest,
} from "@playwright/test";

import { App } from "./app";

/** Notes every uncaught error, and stops and notes every outside request. */
async function guard(
  context: BrowserContext,
  serverUrl: string,
  faults: string[],
): Promise<void> {
  const { host } = new URL(serverUrl);
  const isOutside = (url: URL) => url.host !== "" && url.host !== host;
  const noteRequest = (url: string) => {
    if (isOutside(new URL(url))) faults.push(`Request to ${url}`);
  };
  context.on("weberror", (fault) => {
    faults.push(fault.error().stack ?? fault.error().message);
  });
  context.on("request", (request) => noteRequest(request.url()));
  await context.route(isOutside, (route) => route.abort());
  // No socket is connected, so Metro cannot reload a page in mid-journey.
  await context.routeWebSocket(/./, (socket) => noteRequest(socket.url()));
}

interface Fixtures {
  app: App;
  /** Another phone: a browser profile that shares nothing with the first. */
  otherApp: App;
  faults: string[];
}

export const test = playwrightTest.extend<Fixtures>({
  faults: [
    async ({ context, baseURL }, provide) => {
      const faults: string[] = [];
      await guard(context, baseURL!, faults);
      await provide(faults);
      expect(faults, "page errors and outside requests").toEqual([]);
    },
    { auto: true },
  ],
  app: ({ page }, provide) => provide(new App(page)),
  async otherApp({ browser, baseURL, faults }, provide) {
    const context = await browser.newContext();
    await guard(context, baseURL!, faults);
    await provide(new App(await context.newPage()));
    await context.close();
  },
});

export { expect };

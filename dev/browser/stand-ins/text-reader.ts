import type Tesseract from "tesseract.js";

import type { FrameReader } from "../../../src/device/camera";
import { importVendor, vendorUrl } from "./vendor";

const ALPHABETS = {
  card: "0123456789/ ",
  passport: "ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789<",
};

let running: Promise<Tesseract.Worker> | undefined;

async function startWorker(): Promise<Tesseract.Worker> {
  const { default: tesseract } = await importVendor<{
    default: typeof Tesseract;
  }>("tesseract.js");
  return tesseract.createWorker("eng", tesseract.OEM.TESSERACT_ONLY, {
    workerPath: vendorUrl("tesseract-worker.js"),
    corePath: vendorUrl("tesseract-core.js"),
    langPath: vendorUrl(""),
    cacheMethod: "none",
  });
}

export const readFrame: FrameReader = async (view, reads) => {
  running ??= startWorker();
  const worker = await running;
  const { uri } = await view.takePictureAsync();
  await worker.setParameters({ tessedit_char_whitelist: ALPHABETS[reads] });
  const { data } = await worker.recognize(uri, { rotateAuto: true });
  return data.text.split("\n").filter(Boolean);
};

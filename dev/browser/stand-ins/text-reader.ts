import type Tesseract from "tesseract.js";

import type { FrameReader } from "../../../src/device/camera";
import { importVendor, vendorUrl } from "./vendor";

const ALPHABETS = {
  card: "0123456789/ ",
  passport: "ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789<",
};

/** Wide enough to follow a glare, and too narrow to hold a letter. */
const GROUND_WIDTH = 20;

let running: Promise<Tesseract.Worker> | undefined;
let framesRead = 0;

async function startWorker(): Promise<Tesseract.Worker> {
  const { default: tesseract } = await importVendor<{
    default: typeof Tesseract;
  }>("tesseract.js");
  // The older engine reads digits and fillers better than the neural one.
  return tesseract.createWorker("eng", tesseract.OEM.TESSERACT_ONLY, {
    workerPath: vendorUrl("tesseract-worker.js"),
    corePath: vendorUrl("tesseract-core.js"),
    langPath: vendorUrl(""),
    cacheMethod: "none",
  });
}

function redrawn(
  picture: ImageBitmap,
  width: number,
): OffscreenCanvasRenderingContext2D {
  const height = Math.ceil((picture.height * width) / picture.width);
  const pen = new OffscreenCanvas(width, height).getContext("2d");
  if (!pen) throw new Error("This browser cannot draw");
  pen.filter = "grayscale(1)";
  pen.imageSmoothingQuality = "high";
  pen.drawImage(picture, 0, 0, width, height);
  return pen;
}

/** Takes the ground away, which leaves ink of any colour dark on white. */
function inkOf(picture: ImageBitmap, width: number): OffscreenCanvas {
  const pen = redrawn(picture, width);
  const { height } = pen.canvas;
  pen.globalCompositeOperation = "difference";
  pen.drawImage(redrawn(picture, GROUND_WIDTH).canvas, 0, 0, width, height);
  pen.fillStyle = "white";
  pen.fillRect(0, 0, width, height);
  return pen.canvas;
}

function greyOf(picture: ImageBitmap, width: number): OffscreenCanvas {
  return redrawn(picture, width).canvas;
}

const TREATMENTS = {
  card: { usual: inkOf, other: greyOf },
  passport: { usual: greyOf, other: inkOf },
};

/** No one treatment or size suits every picture, so frames take them in turn. */
function treated(
  picture: ImageBitmap,
  reads: keyof typeof TREATMENTS,
  frame: number,
): OffscreenCanvas {
  const treat = TREATMENTS[reads][frame % 3 === 2 ? "other" : "usual"];
  return treat(picture, 1000 + (frame % 4) * 200);
}

export const readFrame: FrameReader = async (view, reads) => {
  running ??= startWorker();
  const worker = await running.catch((error: unknown) => {
    running = undefined;
    throw error;
  });
  const shot = await fetch((await view.takePictureAsync()).uri);
  const picture = await createImageBitmap(await shot.blob());
  const page = treated(picture, reads, framesRead);
  picture.close();
  framesRead += 1;

  await worker.setParameters({
    tessedit_char_whitelist: ALPHABETS[reads],
    // Else its notes on each frame reach the console as errors.
    debug_file: "/dev/null",
  });
  const { data } = await worker.recognize(page, { rotateAuto: true });
  return data.text.split("\n").filter(Boolean);
};

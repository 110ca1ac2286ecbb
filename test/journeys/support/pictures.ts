import { readFile } from "node:fs/promises";

import { createCanvas, type SKRSContext2D } from "@napi-rs/canvas";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";

const WIDTH = 1280;
const HEIGHT = 720;
const MONOSPACE = "'DejaVu Sans Mono', 'Liberation Mono', Menlo, Consolas";

export interface Look {
  readonly font?: string;
  readonly ground?: string;
  readonly ink?: string;
  /** In degrees. */
  readonly tilt?: number;
}

/** A PNG of something lying on a table. `draw` starts at its top left corner. */
function photograph(
  [width, height]: [number, number],
  { ground, ink, tilt = 0 }: Look & { ground: string; ink: string },
  draw: (pen: SKRSContext2D) => void,
): Buffer {
  const canvas = createCanvas(WIDTH, HEIGHT);
  const pen = canvas.getContext("2d");
  pen.fillStyle = "#8a7560";
  pen.fillRect(0, 0, WIDTH, HEIGHT);
  pen.translate(WIDTH / 2, HEIGHT / 2);
  pen.rotate((tilt * Math.PI) / 180);
  pen.translate(-width / 2, -height / 2);

  const glare = pen.createLinearGradient(0, 0, width, height);
  glare.addColorStop(0, "#ffffff28");
  glare.addColorStop(1, "#00000028");
  pen.roundRect(0, 0, width, height, 28);
  for (const coat of [ground, glare]) {
    pen.fillStyle = coat;
    pen.fill();
  }
  pen.fillStyle = ink;
  draw(pen);
  return canvas.toBuffer("image/png");
}

export function drawCard({
  number,
  expiry,
  font = MONOSPACE,
  ...look
}: Look & { number: string; expiry: string }): Buffer {
  const colours = { ground: "#1d3557", ink: "#f4f4f4", ...look };
  return photograph([920, 580], colours, (pen) => {
    pen.font = `bold 40px ${font}`;
    pen.fillText("HARBOUR BANK", 60, 90);
    pen.font = `64px ${font}`;
    pen.fillText(number, 60, 350, 800);
    pen.font = `20px ${font}`;
    pen.fillText("VALID THRU", 230, 435);
    pen.font = `40px ${font}`;
    pen.fillText(expiry, 390, 440);
    pen.fillText("F ADEYEMI", 60, 525);
    pen.fillStyle = "#d4b25f";
    pen.fillRect(60, 160, 120, 90);
  });
}

export function drawPassport(
  zone: readonly string[],
  { font = MONOSPACE, ...look }: Look = {},
): Buffer {
  const colours = { ground: "#eef0e2", ink: "#1a1a1a", ...look };
  return photograph([1080, 620], colours, (pen) => {
    pen.font = `bold 34px ${font}`;
    pen.fillText("PASSPORT", 340, 90);
    pen.font = `22px ${font}`;
    for (const [row, label] of ["Surname", "Given names", "Sex"].entries()) {
      pen.fillText(label, 340, 170 + row * 80);
    }
    pen.font = `37px ${font}`;
    for (const [row, line] of zone.entries()) {
      pen.fillText(line, 48, 500 + row * 62);
    }
    pen.fillStyle = "#b9c2b0";
    pen.fillRect(48, 70, 250, 320);
  });
}

export async function drawQr(text: string): Promise<Buffer> {
  const wasm = await readFile(
    "node_modules/zxing-wasm/dist/writer/zxing_writer.wasm",
  );
  prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(wasm).buffer },
  });
  const { image, error } = await writeBarcode(text, { scale: 8 });
  if (!image) throw new Error(error);
  return Buffer.from(await image.arrayBuffer());
}

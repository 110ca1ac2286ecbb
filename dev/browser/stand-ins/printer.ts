import type * as PdfLib from "pdf-lib";

import type { Printer } from "../../../src/ports/documents";
import { blobOf } from "./blobs";
import { download } from "./outbox";
import { importVendor } from "./vendor";

const POINTS_PER_PIXEL = 72 / 96;

/** A stretch of text on one line, in one style. */
interface Run {
  text: string;
  readonly box: DOMRect;
  readonly style: CSSStyleDeclaration;
}

/** Lays the HTML out on a sheet of A4 that lies off screen while it is used. */
async function onSheet<Value>(
  html: string,
  work: (sheet: Window) => Value | Promise<Value>,
): Promise<Value> {
  const frame = document.createElement("iframe");
  frame.ariaHidden = "true";
  frame.style.cssText =
    "position:fixed;left:-300mm;width:210mm;height:297mm;border:0";
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve);
    document.body.append(frame);
  });
  try {
    if (!frame.contentWindow) throw new Error("The sheet did not load");
    return await work(frame.contentWindow);
  } finally {
    frame.remove();
  }
}

function runsOf(node: ChildNode, style: CSSStyleDeclaration): Run[] {
  if (node.nodeType !== Node.TEXT_NODE) return [];
  const runs: Run[] = [];
  const range = new Range();
  for (const { 0: word, index } of (node.nodeValue ?? "").matchAll(/\S+/g)) {
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    const box = range.getClientRects()[0];
    const last = runs.at(-1);
    if (last && last.box.top === box?.top) last.text += ` ${word}`;
    else if (box) runs.push({ text: word, box, style });
  }
  return runs;
}

/** Each drawn border, as a thin rectangle. */
function bordersOf(element: Element, style: CSSStyleDeclaration): DOMRect[] {
  const { x, y, width, height } = element.getBoundingClientRect();
  return [
    new DOMRect(x, y, width, parseFloat(style.borderTopWidth)),
    new DOMRect(x, y + height, width, -parseFloat(style.borderBottomWidth)),
    new DOMRect(x, y, parseFloat(style.borderLeftWidth), height),
    new DOMRect(x + width, y, -parseFloat(style.borderRightWidth), height),
  ].filter((side) => side.width !== 0 && side.height !== 0);
}

/** Copies text and borders in black, on as many pages as the layout fills. */
async function pdfOf(sheet: Window): Promise<Uint8Array> {
  const { PageSizes, PDFDocument, StandardFonts } =
    await importVendor<typeof PdfLib>("pdf-lib.js");
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const regular = pdf.embedStandardFont(StandardFonts.Helvetica);
  const bold = pdf.embedStandardFont(StandardFonts.HelveticaBold);
  const [, pageHeight] = PageSizes.A4;

  function footOf(box: DOMRect): [PdfLib.PDFPage, x: number, y: number] {
    const depth = box.bottom * POINTS_PER_PIXEL;
    const index = Math.floor(depth / pageHeight);
    while (pdf.getPageCount() <= index) pdf.addPage(PageSizes.A4);
    const y = pageHeight - (depth % pageHeight);
    return [pdf.getPage(index), box.left * POINTS_PER_PIXEL, y];
  }

  function drawBorder(box: DOMRect): void {
    const [page, x, y] = footOf(box);
    const width = Math.abs(box.width) * POINTS_PER_PIXEL;
    const height = Math.abs(box.height) * POINTS_PER_PIXEL;
    page.drawRectangle({ x, y, width, height });
  }

  function drawRun({ text, box, style }: Run): void {
    const [page, x, y] = footOf(box);
    const font = Number(style.fontWeight) >= 600 ? bold : regular;
    const size = parseFloat(style.fontSize) * POINTS_PER_PIXEL;
    const descent =
      font.heightAtSize(size) - font.heightAtSize(size, { descender: false });
    page.drawText(text, { x, y: y + descent, font, size });
  }

  function draw(element: Element): void {
    const style = sheet.getComputedStyle(element);
    bordersOf(element, style).forEach(drawBorder);
    for (const node of element.childNodes) {
      if (isElement(node)) draw(node);
      else runsOf(node, style).forEach(drawRun);
    }
  }

  draw(sheet.document.body);
  return pdf.save();
}

/** `instanceof` is false for a node of another frame. */
function isElement(node: Node): node is Element {
  return node.nodeType === Node.ELEMENT_NODE;
}

export const printer: Printer = {
  print: (html) => onSheet(html, (sheet) => sheet.print()),
  async sharePdf(html, name) {
    download(blobOf(await onSheet(html, pdfOf), "application/pdf"), name);
  },
};

import type * as PdfJs from "pdfjs-dist";
import { type ReactNode, useEffect, useRef } from "react";

import { fail, succeed } from "../../../src/ports/result";
import type { PdfPageProps, PdfReader } from "../../../src/ports/views";
import { importVendor, vendorUrl } from "./vendor";

function sizeOf(page: PdfJs.PDFPageProxy): PdfJs.PageViewport {
  return page.getViewport({ scale: 1 });
}

function PageCanvas({
  pages,
  index,
  width,
  height,
}: PdfPageProps & { pages: PdfJs.PDFPageProxy[] }): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const page = pages[index];

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas || !page) return undefined;
    const scale = (width * devicePixelRatio) / sizeOf(page).width;
    const viewport = page.getViewport({ scale });
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    const drawing = page.render({ canvas, viewport });
    // A zoom or a close cancels the drawing, which rejects it.
    drawing.promise.catch(() => undefined);
    return () => drawing.cancel();
  }, [page, width]);

  return <canvas ref={canvasRef} style={{ width, height }} />;
}

export const pdf: PdfReader = {
  async open(bytes) {
    const pdfJs = await importVendor<typeof PdfJs>("pdf.js");
    pdfJs.GlobalWorkerOptions.workerSrc = vendorUrl("pdf-worker.js");
    const loading = pdfJs.getDocument({
      // The worker takes the buffer away from whoever hands it over.
      data: bytes.slice(),
      standardFontDataUrl: vendorUrl("pdf-fonts/"),
      wasmUrl: vendorUrl("pdf-decoders/"),
      verbosity: pdfJs.VerbosityLevel.ERRORS,
    });
    try {
      const file = await loading.promise;
      const pages = await Promise.all(
        Array.from({ length: file.numPages }, (_, at) => file.getPage(at + 1)),
      );
      if (pages.length === 0) throw new Error("The file has no pages");
      return succeed({
        pageRatios: pages.map(sizeOf).map((size) => size.width / size.height),
        Page: (props: PdfPageProps) => <PageCanvas pages={pages} {...props} />,
        close: () => loading.destroy(),
      });
    } catch (error) {
      await loading.destroy();
      const isLocked =
        error instanceof Error && error.name === "PasswordException";
      return fail(isLocked ? "password-protected" : "damaged");
    }
  },
};

// Copies the stand-ins' large libraries to where the page can fetch them, so
// that they stay out of the bundle and never come from a CDN.
import { cpSync } from "node:fs";

const FILES = {
  "pdf-lib.js": "pdf-lib/dist/pdf-lib.esm.min.js",
  "pdf.js": "pdfjs-dist/legacy/build/pdf.min.mjs",
  "pdf-worker.js": "pdfjs-dist/legacy/build/pdf.worker.min.mjs",
  "pdf-fonts": "pdfjs-dist/standard_fonts",
  "pdf-decoders": "pdfjs-dist/wasm",
  "tesseract.js": "tesseract.js/dist/tesseract.esm.min.js",
  "tesseract-worker.js": "tesseract.js/dist/worker.min.js",
  "tesseract-core.js": "tesseract.js-core/tesseract-core-simd.wasm.js",
  "eng.traineddata.gz": "@tesseract.js-data/eng/4.0.0/eng.traineddata.gz",
  "zxing.wasm": "zxing-wasm/dist/reader/zxing_reader.wasm",
};

for (const [name, source] of Object.entries(FILES)) {
  cpSync(
    new URL(`../../node_modules/${source}`, import.meta.url),
    new URL(`public/vendor/${name}`, import.meta.url),
    { recursive: true },
  );
}

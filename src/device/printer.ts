import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";

import type { Printer } from "../ports/documents";
import { launchErrand } from "./lifecycle";
import { outbox } from "./outbox";
import { discard } from "./temp-files";

/** In points. The library's own default is US Letter. */
const A4 = { width: 595, height: 842 };

/** What iOS rejects with when the user closes the print sheet. */
const BACKED_OUT = "Printing did not complete";

async function renderPdf(html: string): Promise<Uint8Array> {
  const { uri } = await printToFileAsync({ html, ...A4 });
  const rendered = new File(uri);
  return rendered.bytes().finally(() => discard(rendered));
}

export const printer: Printer = {
  async print(html) {
    try {
      await launchErrand(() => printAsync({ html, ...A4 }));
    } catch (error) {
      if (!String(error).includes(BACKED_OUT)) throw error;
    }
  },
  async sharePdf(html, name) {
    const pdf = await renderPdf(html);
    const outgoing = await outbox.create(name, "application/pdf");
    try {
      await outgoing.sink.write(pdf);
      await outgoing.sink.close();
      await outgoing.share();
    } finally {
      await outgoing.discard();
    }
  },
};

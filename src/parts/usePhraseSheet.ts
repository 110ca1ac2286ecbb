import type { Phrase } from "../rules/model";
import { usePorts } from "../session/context";
import { useToast } from "../ui/useToast";
import { phraseSheet } from "./phrase-sheet";

export function usePhraseSheet(phrase: Phrase): {
  savePdf: () => Promise<void>;
  print: () => Promise<void>;
} {
  const { printer } = usePorts();
  const toast = useToast();
  const html = phraseSheet(phrase);
  const report = (): void =>
    toast("The page could not be made. Write the words down instead.");
  return {
    savePdf: () => printer.sharePdf(html, "recovery-phrase.pdf").catch(report),
    print: () => printer.print(html).catch(report),
  };
}

import type { Phrase } from "../rules/model";

const WARNING =
  "Store this page offline, in a safe place. Anyone with these words can open your vault.";

const STYLE = `
@page { size: A4; margin: 0; }
body { margin: 0; padding: 32mm 24mm; color: #141414; background: #fff; font-family: Helvetica, Arial, sans-serif; }
ol { columns: 2; column-gap: 14mm; margin: 0; padding: 0; list-style: none; }
li { padding: 6mm 0; border-bottom: 0.5pt solid #888885; font-size: 22pt; break-inside: avoid; }
li span { display: inline-block; width: 11mm; color: #5a5a58; font-size: 14pt; }
p { margin: 18mm 0 0; padding-left: 5mm; border-left: 2pt solid #141414; font-size: 14pt; line-height: 1.5; }
`;

/** One A4 page. It names neither the app nor the owner, in case it is found. */
export function phraseSheet(phrase: Phrase): string {
  const items = phrase
    .map((word, index) => `<li><span>${index + 1}.</span> ${word}</li>`)
    .join("\n");
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><style>${STYLE}</style></head>
<body><ol>${items}</ol><p>${WARNING}</p></body>
</html>`;
}

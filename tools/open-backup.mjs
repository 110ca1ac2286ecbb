// Opens a Papertin backup without the app. docs/vault-format.md is the format.
//
//   node tools/open-backup.mjs FILE FOLDER < phrase.txt
//
// Writes FOLDER/records.json and FOLDER/attachments/, both unencrypted.
import { createDecipheriv, createHash, hkdfSync } from "node:crypto";
import fs from "node:fs";
import { join } from "node:path";
import { text } from "node:stream/consumers";

const [FACTS, LIST, BODY, MISSING, END] = [1, 2, 3, 4, 5];
const DAMAGED = "The backup is damaged.";

function demand(condition, message = DAMAGED) {
  if (!condition) throw new Error(message);
}

function take(file, length) {
  const bytes = Buffer.alloc(length);
  return bytes.subarray(0, fs.readSync(file, bytes));
}

function unseal(key, name, sealed, message = DAMAGED) {
  try {
    demand(sealed.length >= 28);
    const cipher = createDecipheriv("aes-256-gcm", key, sealed.subarray(0, 12));
    cipher.setAAD(Buffer.from(`papertin/1/${name}`));
    cipher.setAuthTag(sealed.subarray(-16));
    const plain = cipher.update(sealed.subarray(12, -16));
    cipher.final();
    return plain;
  } catch {
    throw new Error(message);
  }
}

// Numbers decide the order, since text copied from two columns runs 1, 7, 2, 8.
function tidyPhrase(typed) {
  const plain = typed.normalize("NFKC").toLowerCase();
  const words = plain.match(/[a-z]+/g) ?? [];
  demand(words.length === 12, "Give the 12 words on standard input.");
  const numbers = (plain.match(/\d+/g) ?? []).map(Number);
  const ordered = words.map((_, index) => words[numbers.indexOf(index + 1)]);
  return (ordered.every(Boolean) ? ordered : words).join(" ");
}

function readKey(file, phrase) {
  const header = take(file, 80);
  const hash = createHash("sha256").update(header.subarray(8, 72)).digest();
  const isWhole = hash.subarray(0, 8).equals(header.subarray(72));
  const isNamed = header.toString("latin1", 0, 8) === "PAPERTIN";
  demand(isNamed || isWhole, "This is not a Papertin backup.");
  demand(isNamed && isWhole);
  demand(header.readUInt32BE(8) === 1, "The backup needs a newer reader.");
  const salt = header.subarray(12, 44);
  const key = Buffer.from(
    hkdfSync("sha256", tidyPhrase(phrase), salt, "papertin/backup", 32),
  );
  unseal(
    key,
    "archive/check",
    header.subarray(44, 72),
    "The phrase does not match this backup.",
  );
  return key;
}

function* readPieces(file, key) {
  for (let index = 0; ; index += 1) {
    const prefix = take(file, 5);
    demand(prefix.length === 5);
    const [kind, length] = [prefix[0], prefix.readUInt32BE(1)];
    demand(length <= 8 * 1024 * 1024);
    const sealed = take(file, length);
    demand(sealed.length === length);
    yield { kind, plain: unseal(key, `archive/${index}/${kind}`, sealed) };
  }
}

// The number keeps names apart, and no separator survives.
function safeName(number, fileName) {
  const letters = Array.from(fileName.replace(/[^\p{L}\p{M}\p{N}._-]+/gu, "_"));
  return `${number}-${letters.slice(-56).join("")}`;
}

function extract(file, key, folder) {
  const pieces = readPieces(file, key);
  const next = () => pieces.next().value;
  const create = (path) => fs.openSync(join(folder, path), "wx", 0o600);

  let piece = next();
  demand(piece.kind === FACTS);
  const { madeAt, damagedPages, damagedVersions, dataKey } = JSON.parse(
    piece.plain,
  );
  const lists = { categories: [], records: [], bin: [], histories: [] };
  for (piece = next(); piece.kind === LIST; piece = next()) {
    for (const [name, items] of Object.entries(JSON.parse(piece.plain))) {
      lists[name].push(...items);
    }
  }

  const records = [...lists.records, ...lists.bin.map(({ record }) => record)];
  const attachments = records.flatMap((record) => record.attachments);
  for (const [index, attachment] of attachments.entries()) {
    attachment.file = null;
    if (dataKey !== null) continue;
    if (piece.kind === MISSING) {
      piece = next();
      continue;
    }
    attachment.file = `attachments/${safeName(index + 1, attachment.fileName)}`;
    const output = create(attachment.file);
    for (let left = attachment.sizeBytes; left > 0; piece = next()) {
      left -= piece.plain.length;
      demand(piece.kind === BODY && left >= 0);
      fs.writeFileSync(output, piece.plain);
    }
    fs.closeSync(output);
  }
  demand(piece.kind === END && take(file, 1).length === 0);

  const vault = { madeAt, damagedPages, damagedVersions, ...lists };
  fs.writeFileSync(create("records.json"), JSON.stringify(vault, null, 2));
  if (damagedPages > 0)
    console.error("The vault was damaged, so this backup lacks some records.");
  const kept = attachments.filter((attachment) => attachment.file !== null);
  return `Records: ${lists.records.length}. Attachments: ${kept.length} of ${attachments.length}.`;
}

let madeFolder;
try {
  const [path, folder] = process.argv.slice(2);
  demand(folder, "Usage: node open-backup.mjs FILE FOLDER < phrase.txt");
  const file = fs.openSync(path);
  if (process.stdin.isTTY) console.error("Type the 12 words, Enter, Ctrl-D.");
  const key = readKey(file, await text(process.stdin));
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  for (const name of ["records.json", "attachments"]) {
    demand(
      !fs.existsSync(join(folder, name)),
      `${folder} already has ${name}.`,
    );
  }
  fs.mkdirSync(join(folder, "attachments"), { mode: 0o700 });
  madeFolder = join(folder, "attachments");
  console.log(extract(file, key, folder));
} catch (error) {
  if (madeFolder) fs.rmSync(madeFolder, { recursive: true });
  console.error(error.message);
  process.exitCode = 1;
}

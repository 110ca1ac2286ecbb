// Builds the browser entry for production and serves it on loopback.
// Usage: node dev/browser/serve-export.mjs PORT
import "./copy-vendor.mjs";
import { execFileSync } from "node:child_process";
import { createServer } from "node:http";
import { fileURLToPath } from "node:url";

import serveStatic from "serve-static";

const here = (path) => fileURLToPath(new URL(path, import.meta.url));

execFileSync(
  process.execPath,
  [
    `--env-file=${here("expo.env")}`,
    here("../../node_modules/expo/bin/cli"),
    "export",
    "--platform=web",
    here("."),
  ],
  { stdio: "inherit" },
);

const serve = serveStatic(here("dist"));
createServer((request, response) =>
  serve(request, response, () => response.writeHead(404).end()),
).listen(Number(process.argv[2]), "127.0.0.1");

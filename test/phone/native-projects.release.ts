import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";

import { beforeAll, describe, expect, it } from "@jest/globals";
import { AndroidConfig } from "expo/config-plugins";

import { ROOT, runExpo, scratchFolder } from "./expo-cli";

const project = scratchFolder();
const ANDROID_SOURCES = path.join(project, "android/app/src");

interface LinkedModule {
  packageName: string;
  projects?: { sourceDir: string }[];
}

interface Linked {
  modules: LinkedModule[];
  dependencies: Record<
    string,
    { platforms: { android?: { sourceDir: string } } }
  >;
}

async function autolink(command: string, platform: string): Promise<Linked> {
  const args = [command, "--platform", platform, "--json"];
  return JSON.parse(await runExpo("autolinking", args, project));
}

function generated(file: string): string {
  return readFileSync(path.join(project, file), "utf8");
}

async function manifestIn(folder: string) {
  const file = path.join(folder, "AndroidManifest.xml");
  const isEmpty = !existsSync(file) || !readFileSync(file).includes("<uses-");
  if (isEmpty) return null;
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
}

async function libraryFolders(): Promise<string[]> {
  const { modules } = await autolink("resolve", "android");
  const { dependencies } = await autolink("react-native-config", "android");
  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).flatMap(
      ({ platforms }) => platforms.android ?? [],
    ),
  ].map(({ sourceDir }) => path.join(sourceDir, "src/main"));
}

/** Merges as Gradle does: a later manifest overrides an earlier one. */
async function mergedPermissions(folders: string[]): Promise<string[]> {
  const merged = new Map<string, string>();
  for (const manifest of await Promise.all(folders.map(manifestIn))) {
    for (const permission of manifest?.["uses-permission"] ?? []) {
      const attributes: Record<string, string | undefined> = permission.$;
      const name = permission.$["android:name"].replace(
        "android.permission.",
        "",
      );
      const lastApi = attributes["android:maxSdkVersion"];
      if (attributes["tools:node"] === "remove") merged.delete(name);
      else merged.set(name, lastApi ? `${name} up to API ${lastApi}` : name);
    }
  }
  return [...merged.values()].sort();
}

beforeAll(async () => {
  for (const name of [
    "app.json",
    "package.json",
    "assets",
    "modules",
    "plugins",
  ]) {
    cpSync(path.join(ROOT, name), path.join(project, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT, "node_modules"),
    path.join(project, "node_modules"),
    "junction",
  );
  await runExpo("cli", ["prebuild", "--no-install"], project);
});

describe("the Android project", () => {
  const main = path.join(ANDROID_SOURCES, "main");

  it("asks for these permissions in a release, and no others", async () => {
    const release = path.join(ANDROID_SOURCES, "release");
    const folders = [...(await libraryFolders()), main, release];
    expect(await mergedPermissions(folders)).toEqual([
      "CAMERA",
      "DETECT_SCREEN_CAPTURE",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE up to API 28",
    ]);
  });

  it("lets a debug build reach Metro", async () => {
    const debug = path.join(ANDROID_SOURCES, "debug");
    expect(await mergedPermissions([main, debug])).toContain("INTERNET");
  });

  it.each(["cloud-backup", "device-transfer"])(
    "gives nothing to %s",
    async (route) => {
      expect((await manifestIn(main))?.application?.[0]?.$).toMatchObject({
        "android:allowBackup": "false",
        "android:dataExtractionRules": "@xml/data_extraction_rules",
      });
      const [, rules] = generated(
        "android/app/src/main/res/xml/data_extraction_rules.xml",
      ).split(`${route}>`);
      expect(rules).not.toContain("<include");
      for (const domain of ["root", "file", "database", "sharedpref"]) {
        expect(rules).toContain(`<exclude domain="${domain}" path="."/>`);
      }
    },
  );
});

describe("the iOS project", () => {
  /** Keys that only name the app or set how it looks. */
  const PLAIN_KEY =
    /^(CA|CFBundle|LSMinimum|LSRequires|RCT|UI(Launch|Require|StatusBar|Supported|UserInterface|ViewController))/;

  it("has no entitlements, so none for push", () => {
    expect(generated("ios/Papertin/Papertin.entitlements")).toContain(
      "<dict/>",
    );
  });

  it("asks for these abilities, and no others", () => {
    const keys = generated("ios/Papertin/Info.plist").match(/(?<=<key>)\w+/g);
    expect(keys?.filter((key) => !PLAIN_KEY.test(key))).toEqual([
      "NSAppTransportSecurity",
      "NSAllowsArbitraryLoads",
      "NSAllowsLocalNetworking",
      "NSBonjourServices",
      "NSCameraUsageDescription",
      "NSFaceIDUsageDescription",
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  it("drops the development client's local network keys from a release", () => {
    expect(generated("ios/Papertin.xcodeproj/project.pbxproj")).toContain(
      "Strip Local Network Keys for Release",
    );
  });

  it.each(["Camera", "FaceID", "PhotoLibrary"])(
    "says why it uses %s",
    (use) => {
      expect(generated("ios/Papertin/Info.plist")).toMatch(
        new RegExp(`NS${use}UsageDescription</key>\\s*<string>Papertin .+ to `),
      );
    },
  );
});

it.each([
  ["android", "app.papertin.system.PapertinSystemModule"],
  ["apple", "PapertinSystemModule"],
])("links our module, and no updater, on %s", async (platform, className) => {
  const { modules } = await autolink("resolve", platform);
  const byName = new Map(modules.map((each) => [each.packageName, each]));
  expect(JSON.stringify(byName.get("papertin-system"))).toContain(className);
  expect(byName.has("expo-updates")).toBe(false);
});

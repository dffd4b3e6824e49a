import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { copyFile, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { describe, test, type TestContext } from "node:test";
import { promisify } from "node:util";
import { modifyConfigAsync } from "expo/config";
import reactNative from "react-native/package.json";
import eas from "../../eas.json";
import packageFile from "../../package.json";
import { EXPO_CLI, EXPO_ENV } from "../lib/expo";

type Variables = Record<string, string>;

const AUTOLINKER = require.resolve("expo/bin/autolinking");
const FIREBASE = ["@react-native-firebase/app", "@react-native-firebase/crashlytics"];

const RELEASE = { ...eas.build.release.env, EXPO_PUBLIC_API_URL: "https://gifts.example.test" };
const WITH_FIREBASE = {
  GOOGLE_SERVICES_JSON: "scripts/__tests__/fixtures/firebase.json",
  GOOGLE_SERVICE_INFO_PLIST: "scripts/__tests__/fixtures/firebase.plist",
};
// Whatever the developer has set up must not count.
const BARE = { BUILD_PROFILE: "", GOOGLE_SERVICES_JSON: "absent", GOOGLE_SERVICE_INFO_PLIST: "absent" };

async function run(args: string[], variables: Variables, cwd?: string): Promise<string> {
  const env = { ...process.env, ...EXPO_ENV, EXPO_NO_DOTENV: "1", ...BARE, ...variables };
  // Each ends too soon to gain from optimizing.
  return (await promisify(execFile)(process.execPath, ["--no-opt", ...args], { env, cwd })).stdout;
}

const ask = async (tool: string, args: string[], variables: Variables, cwd?: string) =>
  JSON.parse(await run([tool, ...args, "--json"], variables, cwd));

/** For tools that write into the project. */
async function scratchProject(t: TestContext): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), "gift-list-phone-"));
  t.after(() => rm(folder, { recursive: true }));
  for (const file of ["package.json", "app.json", "app.config.ts"]) await copyFile(file, join(folder, file));
  for (const linked of ["node_modules", "assets", "scripts"])
    await symlink(resolve(linked), join(folder, linked), "junction");
  return folder;
}

/** Runs every config plugin, and gives the native files as they would be written. */
async function generate(variables: Variables) {
  const { extra, _internal } = await ask(EXPO_CLI, ["config", "--type", "introspect"], variables);
  const { android, ios } = _internal.modResults;
  const { manifest } = android.manifest;
  const declared: { $: Variables }[] = manifest["uses-permission"];
  const permissions = (removed: boolean) =>
    declared
      .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
      .map(({ $ }) => $["android:name"]!.replace("android.permission.", ""))
      .sort();
  return {
    ...ios,
    hasFirebase: extra.hasFirebase,
    plugins: Object.keys(_internal.pluginHistory),
    application: manifest.application[0],
    asked: permissions(false),
    blocked: permissions(true),
  };
}

async function linkedFirebase(platform: string, variables: Variables): Promise<string[]> {
  const { dependencies } = await ask(AUTOLINKER, ["react-native-config", "--platform", platform], variables);
  assert.ok("react-native-screens" in dependencies);
  return FIREBASE.filter((name) => name in dependencies);
}

for (const withFirebase of [false, true])
  describe(`a release ${withFirebase ? "with" : "without"} Firebase's files`, async () => {
    const variables = { ...RELEASE, ...(withFirebase && WITH_FIREBASE) };
    const { infoPlist, entitlements, podfileProperties, application, ...build } = await generate(variables);

    test("has Crashlytics only if it has the files", async () => {
      assert.equal(build.hasFirebase, withFirebase);
      assert.equal(build.plugins.includes("@react-native-firebase/crashlytics"), withFirebase);
      assert.equal(podfileProperties["ios.useFrameworks"], withFirebase ? "dynamic" : undefined);
      for (const platform of ["android", "ios"])
        assert.deepEqual(await linkedFirebase(platform, variables), withFirebase ? FIREBASE : []);
    });

    test("asks for no permission that it does not use", () => {
      assert.deepEqual(entitlements, {});
      assert.deepEqual(
        Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription")),
        ["NSPhotoLibraryUsageDescription"],
      );
      assert.deepEqual(infoPlist.UIBackgroundModes.sort(), ["fetch", "processing"]);
      assert.deepEqual(build.asked, ["INTERNET", "SCHEDULE_EXACT_ALARM", "VIBRATE"]);
      for (const name of ["CAMERA", "READ_EXTERNAL_STORAGE", "RECORD_AUDIO", "SYSTEM_ALERT_WINDOW"])
        assert.ok(build.blocked.includes(name), name);
    });

    test("allows no plain HTTP", () => {
      assert.deepEqual(infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
      assert.notEqual(application.$["android:usesCleartextTraffic"], "true");
    });

    test("declares the scene that Xcode 27 requires", () => {
      assert.match(JSON.stringify(infoPlist.UIApplicationSceneManifest), /EXExpoAppSceneDelegate/);
    });

    test("runs on tablets, and rotates", () => {
      assert.equal(infoPlist.UISupportedInterfaceOrientations.length, 4);
      assert.equal(infoPlist["UISupportedInterfaceOrientations~ipad"].length, 4);
      assert.equal(application.activity[0].$["android:screenOrientation"], "unspecified");
    });
  });

test("a release is refused unless its server's address is https", async () => {
  for (const address of ["", "http://gifts.example.test"])
    await assert.rejects(generate({ ...RELEASE, EXPO_PUBLIC_API_URL: address }), /only to HTTPS/);
});

test("EAS can store its project id, and read a release's config before it has the variables", async (t) => {
  const project = await scratchProject(t);
  const linking = { owner: "family", extra: { eas: { projectId: "an-id" } } };
  assert.equal((await modifyConfigAsync(project, linking, { skipPlugins: true })).type, "success");
  const { owner, extra } = await ask(EXPO_CLI, ["config"], { ...RELEASE, EXPO_PUBLIC_API_URL: "" }, project);
  assert.deepEqual([owner, extra.eas.projectId], ["family", "an-id"]);
});

test("an install on EAS builds neither the server nor the web app", async () => {
  assert.match(await run(["scripts/prepare.mjs"], { ...RELEASE, EAS_BUILD: "true" }), /^Not building/);
});

test("writing the native projects leaves package.json as it was", async (t) => {
  const project = await scratchProject(t);
  await run(["--import", "tsx", "scripts/phone-projects.ts", "--platform", "ios"], RELEASE, project);
  const read = (file: string) => readFile(join(project, file), "utf8");
  assert.equal(await read("package.json"), await readFile("package.json", "utf8"));
  assert.match(await read("ios/GiftList/AppDelegate.swift"), /ExpoReactNativeFactoryProvider/);
});

test("the package allows only the Node versions that React Native does", () => {
  assert.equal(packageFile.engines.node, reactNative.engines.node);
});

test("a development build can find Metro on the local network", async () => {
  const { infoPlist, entitlements } = await generate({});
  assert.deepEqual(infoPlist.NSBonjourServices, ["_expo._tcp"]);
  assert.deepEqual(entitlements, {});
});

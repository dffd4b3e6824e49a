// Plain JavaScript, since both Expo's config loader and the autolinker read it.
const { existsSync } = require("node:fs");
const { resolve } = require("node:path");

// The autolinker runs in android/ or ios/, so paths count from the project.
/** @type {(path: string) => string | undefined} */
const ifPresent = (path) => (existsSync(resolve(module.path, "../..", path)) ? path : undefined);

const firebaseFiles = {
  android: ifPresent(process.env.GOOGLE_SERVICES_JSON ?? "./google-services.json"),
  ios: ifPresent(process.env.GOOGLE_SERVICE_INFO_PLIST ?? "./GoogleService-Info.plist"),
};

module.exports = { firebaseFiles, hasFirebase: Boolean(firebaseFiles.android ?? firebaseFiles.ios) };

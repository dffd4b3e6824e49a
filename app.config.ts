import type { ConfigContext, ExpoConfig } from "expo/config";
import {
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from "expo/config-plugins";
import { version } from "./package.json";
import { firebaseFiles, hasFirebase } from "./scripts/lib/firebase-files";

const APP_ID = "app.giftlist";
const isRelease = process.env.BUILD_PROFILE === "release";

/** What libraries declare for features that the app does not use: storage, Wi-Fi details, remote push, badges. */
const UNUSED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.ACCESS_WIFI_STATE",
  "com.google.android.c2dm.permission.RECEIVE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];
const DEVELOPMENT_PERMISSIONS = ["android.permission.SYSTEM_ALERT_WINDOW"];

const FIREBASE_PLUGINS: NonNullable<ExpoConfig["plugins"]> = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
];

const IOS_BUILD_PROPERTIES = {
  // An app built with Xcode 27 does not launch without it.
  enableSceneSupport: true,
  // Firebase comes through Swift Package Manager, which cannot be linked statically.
  ...(hasFirebase && { useFrameworks: "dynamic" }),
};

function requireHttps<NativeFile>(file: NativeFile): NativeFile {
  if (!process.env.EXPO_PUBLIC_API_URL?.startsWith("https://"))
    throw new Error(
      "A release talks only to HTTPS. Set EXPO_PUBLIC_API_URL to the server's https:// address.",
    );
  return file;
}

/** Checked when the native files are written: EAS first reads this config without its stored variables. */
const withHttpsServer: ConfigPlugin = (config) =>
  withAndroidManifest(withInfoPlist(config, requireHttps), requireHttps);

/** expo-notifications always adds this entitlement, which local notifications do not need. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (file) => {
    delete file.modResults["aps-environment"];
    return file;
  });

/** Only a development build looks for Metro, and a plain-http server, on the local network. */
const withoutLocalNetwork: ConfigPlugin = (config) =>
  withInfoPlist(config, (file) => {
    file.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: false };
    delete file.modResults.NSBonjourServices;
    delete file.modResults.NSLocalNetworkUsageDescription;
    return file;
  });

const SETTINGS: Omit<ExpoConfig, "name" | "slug"> = {
  scheme: "giftlist",
  version,
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A backup would carry cached claims to another device, past a sign-out.
    allowBackup: false,
    googleServicesFile: firebaseFiles.android,
    // Without it, Android may hold a 09:00 reminder back.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(isRelease ? DEVELOPMENT_PERMISSIONS : [])],
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
      backgroundColor: "#FF6B6B",
    },
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/images/favicon.png" },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 160,
        backgroundColor: "#FAFAFA",
        dark: { backgroundColor: "#121212" },
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Gift List uses the photos you choose for your wishes and your profile.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-font",
    "expo-image",
    ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: "#D34247" }],
    "expo-background-task",
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
    ["expo-build-properties", { ios: IOS_BUILD_PROPERTIES }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

/** Builds on app.json, where `eas init` writes the project's id and owner. */
export default function appConfig({ config }: ConfigContext): ExpoConfig {
  const app = { ...(config as ExpoConfig), ...SETTINGS, extra: { ...config.extra, hasFirebase } };
  // Applied ahead of `plugins`, these edit the native files last.
  return withoutRemotePush(isRelease ? withHttpsServer(withoutLocalNetwork(app)) : app);
}

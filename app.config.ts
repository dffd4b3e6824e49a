import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APP_ID = "app.giftlist";

const appConfig: ExpoConfig = {
  name: "Gift List",
  slug: "gift-list",
  scheme: "giftlist",
  version,
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // A backup would carry cached claims to another device, past a sign-out.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
      backgroundColor: "#FF6B6B",
    },
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/images/favicon.png" },
  plugins: [
    ["expo-router", { asyncRoutes: { web: true, default: false }, sitemap: false }],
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
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default appConfig;

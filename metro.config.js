const { getDefaultConfig } = require("expo/metro-config");

const metroConfig = getDefaultConfig(__dirname);
metroConfig.resolver.assetExts.push("woff2");

module.exports = metroConfig;

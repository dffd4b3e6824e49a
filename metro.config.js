const { getDefaultConfig } = require("expo/metro-config");

/** Metro bundles all that a library's index names. The web app runs none of these, and would wait for them. */
const LEFT_OUT_OF_WEB = [
  /\/react-native-web\/dist\/exports\/(FlatList|SectionList|VirtualizedList)\//,
  /\/expo-router\/build\/views\/(ErrorBoundary|Sitemap)\.js$/,
  /\/expo-router\/build\/(standard-navigation\/index|link\/LinkWithPreview)\.js$/,
  // Screens draw their own headers.
  /\/expo-router\/build\/react-navigation\/elements\/Header\/Header(BackButton)?\.js$/,
  // expo-router runs its own forks of these.
  /\/expo-router\/build\/react-navigation\/(native\/NavigationContainer|core\/getStateFromPath)\.js$/,
  // The tab bar would mix the colours that it is not given.
  /\/node_modules\/color\/index\.js$/,
  // In a browser axios uses XMLHttpRequest.
  /\/axios\/lib\/adapters\/fetch\.js$/,
  /\/expo-crypto\/build\/aes\//,
];

/** Only expo-router and FlashList go through react-native-web's index. Whoever imports one of these still gets it. */
const LEFT_OUT_OF_INDEX = /^\.\/exports\/(Touchable\w*|CheckBox|ImageBackground|Picker|ProgressBar|Switch)$/;

const metroConfig = getDefaultConfig(__dirname);

metroConfig.resolver.resolveRequest = (context, name, platform) => {
  const found = context.resolveRequest(context, name, platform);
  if (platform !== "web" || found.type !== "sourceFile") return found;
  const path = found.filePath.replaceAll("\\", "/");
  return LEFT_OUT_OF_INDEX.test(name) || LEFT_OUT_OF_WEB.some((pattern) => pattern.test(path))
    ? { type: "sourceFile", filePath: require.resolve("./scripts/build/left-out.js") }
    : found;
};

// On the web a module runs when it is first used, and not when it is imported.
metroConfig.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === "web" },
});

module.exports = metroConfig;

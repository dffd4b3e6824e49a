const { hasFirebase } = require("./scripts/lib/firebase-files");

// Firebase's native code would be linked even without its plugins, and cannot start without its files.
const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: hasFirebase
    ? {}
    : { "@react-native-firebase/app": UNLINKED, "@react-native-firebase/crashlytics": UNLINKED },
};

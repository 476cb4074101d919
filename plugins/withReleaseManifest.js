const { withAndroidXmlFile } = require("./withAndroidXmlFile");

// Declared by Expo's project template and by expo-file-system, which `expo` depends on.
const REMOVED_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

/** `android.blockedPermissions` would apply to debug builds too, which need INTERNET to reach Metro. */
module.exports = function withReleaseManifest(config) {
  return withAndroidXmlFile(config, "app/src/release/AndroidManifest.xml", {
    manifest: {
      $: {
        "xmlns:android": "http://schemas.android.com/apk/res/android",
        "xmlns:tools": "http://schemas.android.com/tools",
      },
      "uses-permission": REMOVED_PERMISSIONS.map((name) => ({
        $: { "android:name": name, "tools:node": "remove" },
      })),
    },
  });
};

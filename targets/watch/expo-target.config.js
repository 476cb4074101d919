const APP_GROUPS = "com.apple.security.application-groups";

// This directory must not hold a privacy manifest. React Native's `pod install` hook adds the phone app's manifest to
// every application target, and Xcode rejects a second file of the same name.
module.exports = (config) => ({
  type: "watch",
  name: "PenTallyWatch",
  displayName: config.name,
  bundleIdentifier: ".watch",
  deploymentTarget: "10.0",
  icon: "../../assets/icon.png",
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
});

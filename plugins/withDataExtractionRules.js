const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const { withAndroidXmlFile } = require("./withAndroidXmlFile");

const RESOURCE_NAME = "xml/data_extraction_rules";
const DOMAINS = ["root", "file", "database", "sharedpref", "external"];

function withRulesFile(config) {
  const rules = {
    exclude: DOMAINS.map((domain) => ({ $: { domain, path: "." } })),
  };
  return withAndroidXmlFile(config, `app/src/main/res/${RESOURCE_NAME}.xml`, {
    "data-extraction-rules": {
      "cloud-backup": rules,
      "device-transfer": rules,
    },
  });
}

/** From Android 12, `allowBackup: false` no longer keeps app data out of a device-to-device transfer. */
module.exports = function withDataExtractionRules(config) {
  return withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.$["android:dataExtractionRules"] = `@${RESOURCE_NAME}`;
    return modConfig;
  });
};

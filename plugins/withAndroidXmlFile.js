const { withDangerousMod, XML } = require("expo/config-plugins");
const path = require("node:path");

/** Writes `xml`, in xml2js form, to `relativePath` in the generated Android project. */
function withAndroidXmlFile(config, relativePath, xml) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, relativePath),
        xml,
      });
      return modConfig;
    },
  ]);
}

module.exports = { withAndroidXmlFile };

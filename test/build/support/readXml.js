import { XML } from "expo/config-plugins";
import { readFileSync } from "node:fs";

/** Resolves to the xml2js form of a file. Unlike `XML.readXMLAsync`, it fails for a missing file. */
export function readXml(filePath) {
  return XML.parseXMLAsync(readFileSync(filePath, "utf8"));
}

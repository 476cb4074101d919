import { rmSync } from "node:fs";
import path from "node:path";

import { listSourceFiles } from "./listSourceFiles";
import { runCommand } from "./runCommand";

const OUTPUT_DIRECTORY = ".build/kotlin";
// The version that React Native's Gradle build compiles with.
const LANGUAGE_VERSION = "2.1";

export function checkKotlin() {
  const classpath = process.env.CLASSPATH;
  if (!classpath) {
    throw new Error("CLASSPATH must list the Gson and JUnit 4 jar files");
  }
  const testClassNames = listSourceFiles("test/native/kotlin/*Test.kt").map(
    (filePath) => path.basename(filePath, ".kt"),
  );

  runCommand("Kotlin: syntax and lint", "ktlint", listSourceFiles("*.kt"));

  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  runCommand("Kotlin: core compilation", "kotlinc", [
    "-Werror",
    ...["-language-version", LANGUAGE_VERSION],
    ...["-classpath", classpath],
    ...["-d", OUTPUT_DIRECTORY],
    ...listSourceFiles("modules/*/core/*.kt"),
    ...listSourceFiles("test/native/kotlin/*.kt"),
  ]);

  runCommand("Kotlin: core tests", "kotlin", [
    ...["-classpath", [OUTPUT_DIRECTORY, classpath].join(path.delimiter)],
    "org.junit.runner.JUnitCore",
    ...testClassNames,
  ]);
}

// Usage: npm run test:native [-- swift | kotlin]
import { checkKotlin } from "./checkKotlin";
import { checkSwift } from "./checkSwift";

const CHECKS = { kotlin: checkKotlin, swift: checkSwift };

function runChecks(languages) {
  for (const language of languages) {
    if (!Object.hasOwn(CHECKS, language)) {
      throw new Error(`language must be swift or kotlin, got "${language}"`);
    }
    CHECKS[language]();
  }
}

const selectedLanguages = process.argv.slice(2);
try {
  runChecks(
    selectedLanguages.length > 0 ? selectedLanguages : Object.keys(CHECKS),
  );
} catch (error) {
  console.error(`${error.message}\ndocs/building.md lists the required tools.`);
  process.exitCode = 1;
}

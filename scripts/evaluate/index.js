// Usage: npm run evaluate -- PATH [--sensitivity normal] [--calibrated] [--json OUTPUT_FILE]
import { writeFileSync } from "node:fs";

import { accessFile, runCommandLine } from "./commandLine";
import { evaluateRecordings } from "./evaluateRecordings";
import { formatReport } from "./formatReport";
import { parseOptions } from "./parseOptions";

const PROGRESS_LINE_COUNT = 10;

function reportProgress(completedCount, totalCount) {
  const isStep =
    completedCount % Math.ceil(totalCount / PROGRESS_LINE_COUNT) === 0;
  if (totalCount > 1 && (isStep || completedCount === totalCount)) {
    console.log(`Evaluated ${completedCount} of ${totalCount} recordings`);
  }
}

function writeJson(jsonPath, results) {
  const rows = results.map(({ entry, detection }) => ({
    file: entry.file,
    ...detection,
  }));
  accessFile(jsonPath, () =>
    writeFileSync(jsonPath, `${JSON.stringify(rows, null, 2)}\n`),
  );
}

runCommandLine((args) => {
  const options = parseOptions(args);
  const results = evaluateRecordings(options, reportProgress);
  console.log(formatReport(results));
  if (options.jsonPath) writeJson(options.jsonPath, results);
});

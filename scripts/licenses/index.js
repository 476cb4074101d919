import { writeFileSync } from "node:fs";

import { exportBundles } from "../exportBundles";
import { collectLicenses } from "./collectLicenses";

exportBundles();
writeFileSync(
  "assets/licenses.json",
  `${JSON.stringify(collectLicenses(), null, 2)}\n`,
);

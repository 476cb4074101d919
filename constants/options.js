export const SENSITIVITIES = ["low", "normal", "high"];

export const COUNT_WARNINGS = [
  "highClickRate",
  "highNoiseLevel",
  "lowSignalLevel",
  "interrupted",
  "syncConflict",
];

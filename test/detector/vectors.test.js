import vectors from "../fixtures/detector/vectors.json";
import { runDetector } from "../support/audio/detection";
import { renderVector } from "../support/audio/vectors";

test.each(vectors)("shared vector: $name", (vector) => {
  const { clickTimesS, warnings, outputPermissions } = runDetector(
    renderVector(vector),
    vector,
  );

  const clickTimesMs = clickTimesS.map((timeS) => Math.round(1000 * timeS));
  expect({ clickTimesMs, warnings, outputPermissions }).toEqual(
    vector.expected,
  );
});

// Both distances scale the reference to the candidate's level and add the noise that preceded the candidate.
// A click that is partly covered by noise therefore still matches one that was not.
// They run once per remembered click, so they multiply power ratios and take one logarithm, not one per ratio.

/** The mean of |10 log10(ratio / center)| over `ratios`. */
function getMeanDistanceDb(ratios, center) {
  let product = 1;
  for (let index = 0; index < ratios.length; index++) {
    const ratio = ratios[index];
    product *= ratio > center ? ratio / center : center / ratio;
  }
  return (10 * Math.log10(product)) / ratios.length;
}

/** The mean difference per band between two spectra, whatever their levels. */
export function getSpectrumDistanceDb({ spectrum }, reference) {
  const { bandPowers, noiseBandPowers, signalPower } = spectrum;
  const referencePowers = reference.spectrum.bandPowers;
  const gain = signalPower / reference.spectrum.totalPower;
  const ratios = new Array(bandPowers.length);
  let product = 1;
  for (let band = 0; band < bandPowers.length; band++) {
    const ratio =
      bandPowers[band] / (gain * referencePowers[band] + noiseBandPowers[band]);
    ratios[band] = ratio;
    product *= ratio;
  }
  return getMeanDistanceDb(ratios, product ** (1 / ratios.length));
}

/** The mean difference per step between two decays, whatever their levels. */
export function getContourDistanceDb({ envelope }, reference) {
  const { contourPowers, levelPower, noisePower } = envelope;
  const referencePowers = reference.envelope.contourPowers;
  const gain = levelPower / reference.envelope.levelPower;
  const ratios = contourPowers.map(
    (power, step) => power / (gain * referencePowers[step] + noisePower),
  );
  return getMeanDistanceDb(ratios, 1);
}

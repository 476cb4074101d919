import { createHighPassMeter } from "./highPassMeter";
import { getMedian, toDecibels } from "./math";

const HOP_S = 0.002;
const WARM_UP_HOPS = 250;
const CONTEXT_HOPS = 12;
const MIN_CONTRAST_DB = 12;
const NOISY_FLOOR_DBFS = -45;

export function createClickDetector({ config, sampleRate, penProfile }) {
  const meter = createHighPassMeter(sampleRate);
  const hopSamples = new Float32Array(Math.round(HOP_S * sampleRate));
  const gateDbfs = Math.min(
    config.minPeakDbfs,
    penProfile ? penProfile.levelDbfs - MIN_CONTRAST_DB : 0,
  );
  const hops = [];
  let hopCount = 0;
  let sampleCount = 0;
  let framePeakPower = 0;
  let floorDbfs = toDecibels(0);

  function processHop(events) {
    const hop = meter.measureSamples(hopSamples, 0, hopSamples.length);
    if (++hopCount === WARM_UP_HOPS) events.push({ type: "ready" });
    if (!hop) return;
    framePeakPower = Math.max(framePeakPower, hop.peakPower);
    hops.push(hop);
    if (hops.length <= 2 * CONTEXT_HOPS + 1) return;
    hops.shift();
    const powers = hops.map(({ meanPower }) => meanPower);
    const center = hops[CONTEXT_HOPS];
    if (powers.indexOf(Math.max(...powers)) !== CONTEXT_HOPS) return;
    floorDbfs = toDecibels(getMedian(powers));
    if (
      hopCount - CONTEXT_HOPS > WARM_UP_HOPS &&
      toDecibels(center.meanPower) - floorDbfs > MIN_CONTRAST_DB &&
      toDecibels(center.peakPower) > gateDbfs
    ) {
      events.push({ type: "click", timeS: (hopCount - CONTEXT_HOPS) * HOP_S });
    }
  }

  function processFrame(samples) {
    const events = [];
    framePeakPower = 0;
    for (const sample of samples) {
      hopSamples[sampleCount++ % hopSamples.length] = sample;
      if (sampleCount % hopSamples.length === 0) processHop(events);
    }
    return events;
  }

  return {
    processFrame,
    getLevel: () => ({
      peakDbfs: toDecibels(framePeakPower),
      isNoisy: floorDbfs > NOISY_FLOOR_DBFS,
    }),
    requestOutput: () => true,
  };
}

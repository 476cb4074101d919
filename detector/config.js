export const FRAME_LENGTH = 1024;

// Below this rate, most of a click's energy (2 to 10 kHz) is lost.
export const MIN_SAMPLE_RATE = 16000;

export const DETECTOR_CONFIGS = {
  low: { thresholdFactor: 8, refractoryMs: 90, minPeakDbfs: -30 },
  normal: { thresholdFactor: 5, refractoryMs: 70, minPeakDbfs: -38 },
  high: { thresholdFactor: 3.5, refractoryMs: 50, minPeakDbfs: -45 },
};

export const HOP_S = 0.002;

// Long enough to hear the probe tick. The frame that ends it still ends before 0.6 s.
export const WARM_UP_S = 0.56;

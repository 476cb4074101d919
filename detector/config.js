export const FRAME_LENGTH = 1024;

export const DETECTOR_CONFIGS = {
  low: { thresholdFactor: 8, refractoryMs: 90, minPeakDbfs: -30 },
  normal: { thresholdFactor: 5, refractoryMs: 70, minPeakDbfs: -38 },
  high: { thresholdFactor: 3.5, refractoryMs: 50, minPeakDbfs: -45 },
};

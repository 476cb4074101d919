import { createClickClassifier } from "./classification/clickClassifier";
import { WARM_UP_S } from "./config";
import { createCandidateFinder } from "./measurement/candidateFinder";
import { createOutputGuard } from "./outputGuard";
import { createDoubtMonitor, reviewOverlap } from "./warnings/doubtMonitor";
import { createFeedbackMonitor } from "./warnings/feedbackMonitor";
import { createNoiseMonitor } from "./warnings/noiseMonitor";
import { createRateMonitor } from "./warnings/rateMonitor";
import { createStartMonitor } from "./warnings/startMonitor";

/**
 * Counts the clicks of one run of the microphone. docs/detector.md describes the method.
 * `onClick` receives the measurements of each counted click.
 */
export function createClickDetector({
  config,
  sampleRate,
  penProfile,
  onClick,
}) {
  const finder = createCandidateFinder({
    sampleRate,
    thresholdFactor: config.thresholdFactor,
  });
  const classifier = createClickClassifier({ config, penProfile });
  const outputGuard = createOutputGuard();
  const doubtMonitor = createDoubtMonitor();
  const feedbackMonitor = createFeedbackMonitor();
  const noiseMonitor = createNoiseMonitor();
  const rateMonitor = createRateMonitor();
  const startMonitor = createStartMonitor();
  const reportedWarnings = new Set();
  let pendingEvents = [];
  let isReady = false;
  let hasSignalledWarning = false;

  /** Reports each warning once a run, so that the warning haptic cannot cause an endless series of them. */
  function reportWarning(warning) {
    if (warning === null || reportedWarnings.has(warning)) return;
    reportedWarnings.add(warning);
    // Audible ticks may be the cause.
    outputGuard.refuseTicks();
    // The noise may be the haptic and speech that signalled an earlier warning.
    if (warning === "highNoiseLevel" && hasSignalledWarning) return;
    pendingEvents.push({ type: "warning", warning });
  }

  function handleClick(decision) {
    pendingEvents.push({ type: "click", timeS: decision.candidate.timeS });
    onClick?.(decision.candidate);
    outputGuard.recordClick(decision);
    feedbackMonitor.recordClick(decision);
    noiseMonitor.recordClick(decision);
    reportWarning(startMonitor.reviewClick(decision));
    reportWarning(rateMonitor.reviewClick(decision));
    reportWarning(doubtMonitor.reviewClick(decision));
    reportWarning(reviewOverlap(decision));
  }

  function handleCandidate(candidate) {
    const decision = classifier.classifyCandidate(
      candidate,
      outputGuard.getActiveOutputs(candidate.timeS),
    );
    switch (decision.outcome) {
      case "click":
        handleClick(decision);
        break;
      case "warmUp":
        outputGuard.reviewWarmUpSound(decision);
        reportWarning(startMonitor.reviewWarmUpSound(decision));
        break;
      case "bounce":
        reportWarning(rateMonitor.reviewBounce(decision));
        reportWarning(reviewOverlap(decision));
        break;
      case "echo":
        rateMonitor.recordEcho(decision);
        break;
      default:
        noiseMonitor.recordRejection(decision);
        reportWarning(doubtMonitor.reviewRejection(decision));
    }
  }

  function handleHop(timeS, candidate) {
    if (!isReady && timeS >= WARM_UP_S) {
      isReady = true;
      pendingEvents.push({ type: "ready" });
    }
    if (candidate) handleCandidate(candidate);
    if (feedbackMonitor.isFeedbackConfirmed(timeS))
      reportWarning("highNoiseLevel");
    const isPenMasked = noiseMonitor.isPenMasked(timeS, finder.getNoiseFloor());
    if (isPenMasked && !outputGuard.getActiveOutputs(timeS).isDuringSpeech)
      reportWarning("highNoiseLevel");
  }

  /** Takes a Float32Array of mono samples, of any length, and returns the events that it completes. */
  function processFrame(samples) {
    finder.processSamples(samples, handleHop);
    const events = pendingEvents;
    pendingEvents = [];
    return events;
  }

  function expectStrongHaptic(timeS) {
    // The count has reached the target, so the warning cannot wait for the confirmation.
    if (feedbackMonitor.isFeedbackSuspected()) reportWarning("highNoiseLevel");
    outputGuard.expectStrongHaptic(timeS);
  }

  /** Call just before the app makes an output. Returns false for a tick that the app must skip. */
  function requestOutput(kind) {
    const timeS = finder.getTimeS();
    if (kind === "tick")
      return (
        !feedbackMonitor.isFeedbackSuspected() && outputGuard.requestTick(timeS)
      );
    if (kind !== "touch" && reportedWarnings.size > 0)
      hasSignalledWarning = true;
    if (kind === "strongHaptic") expectStrongHaptic(timeS);
    if (kind === "speech") outputGuard.expectSpeech(timeS);
    if (kind === "touch" && outputGuard.expectTouch(timeS))
      reportWarning("highNoiseLevel");
    return true;
  }

  function getLevel() {
    return {
      peakDbfs: finder.getRecentPeakDbfs(),
      isNoisy: noiseMonitor.isNoisy(finder.getTimeS(), finder.getNoiseFloor()),
    };
  }

  return { processFrame, requestOutput, getLevel };
}

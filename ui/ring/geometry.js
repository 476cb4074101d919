const MAX_TICK_COUNT = 80;

// The ring is drawn in a square view box of this size and scaled to fit.
export const VIEW_SIZE = 320;
export const CENTER = VIEW_SIZE / 2;
export const ARC_WIDTH = 20;
export const ARC_RADIUS = 137;
export const CIRCUMFERENCE = 2 * Math.PI * ARC_RADIUS;

const TICK_INNER_RADIUS = 111;
const TICK_OUTER_RADIUS = 118;
// The round caps take up one arc width. A further half keeps a visible gap until the target.
const MAX_INCOMPLETE_FRACTION = 1 - (1.5 * ARC_WIDTH) / CIRCUMFERENCE;

/** Returns the filled share of the ring, which never looks full before `count` reaches `target`. */
export function getArcFraction(count, target) {
  if (count >= target) return 1;
  if (count <= 0) return 0;
  return Math.min(
    count / target,
    (MAX_INCOMPLETE_FRACTION * count) / (target - 1),
  );
}

function formatPoint(angle, radius) {
  const x = CENTER + radius * Math.sin(angle);
  const y = CENTER - radius * Math.cos(angle);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns one SVG path segment per click, clockwise from the top. */
export function getTickSegments(target) {
  if (target > MAX_TICK_COUNT) return [];
  return Array.from({ length: target }, (_, index) => {
    const angle = (2 * Math.PI * (index + 1)) / target;
    return `M${formatPoint(angle, TICK_INNER_RADIUS)}L${formatPoint(angle, TICK_OUTER_RADIUS)}`;
  });
}

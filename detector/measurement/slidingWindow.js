// Spare capacity, so that old values are moved once per several window lengths.
const CAPACITY_FACTOR = 4;

/** The latest `length` values of a series, contiguous in memory. `values[endIndex - 1]` is the newest. */
export function createSlidingWindow(length, initialValue) {
  // A plain array, because slicing a typed one is ten times slower.
  const values = new Array(CAPACITY_FACTOR * length).fill(initialValue);

  return {
    values,
    endIndex: length,

    appendValue(value) {
      if (this.endIndex === values.length) {
        values.copyWithin(0, values.length - length);
        this.endIndex = length;
      }
      values[this.endIndex++] = value;
    },

    /** Returns a copy of the latest `count` values, oldest first. */
    getLatest(count) {
      return values.slice(this.endIndex - count, this.endIndex);
    },
  };
}

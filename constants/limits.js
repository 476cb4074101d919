export const MAX_COUNT = 999;

export const MIN_TARGET = 1;
export const MAX_TARGET = 999;
export const DEFAULT_TARGET = 10;

export const MAX_LABEL_LENGTH = 30;
export const MAX_PRESET_COUNT = 200;
export const MAX_HISTORY_LENGTH = 200;

export const SESSION_TIMEOUT_MS = 10 * 60 * 1000;

/** All favorites share one storage row, which Android limits to 2 MB. */
export const MAX_NOTE_LENGTH = 2000;

export const MIN_COMPARED_COUNT = 2;

/** More columns than this are unreadable on a phone. */
export const MAX_COMPARED_COUNT = 3;

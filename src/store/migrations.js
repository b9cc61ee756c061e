/** The version of the persisted slices' format. */
export const STATE_VERSION = 1

/**
 * redux-persist migrations, by slice name and then by the version that they produce:
 * `{ groups: { 2: (state) => newState } }`. A released one never changes.
 */
export const STATE_MIGRATIONS = {}

import { toEpochSeconds } from '../../../tools/durations'
import { selectGroups } from '../../groups/groupsSlice'
import { countersSkipped } from '../outboxSlice'

// Covers a clock that was set back, and a group that was joined a moment ago.
const MIN_SKIPPED_COUNT = 1000

/**
 * Runs at start. An SOS that left with a full disk used counters that were never stored, and reusing one would
 * attach its receipts or its cancel to a new message. Counters then skip one value per second of membership,
 * which exceeds the last skip too, if the disk is still full.
 */
export function restoreCounters() {
  return async (dispatch, getState, { platform, keyring, flush }) => {
    if (await keyring.hasExactCounters()) return
    for (const { id: groupId, joinedAt } of selectGroups(getState())) {
      const count = MIN_SKIPPED_COUNT + Math.max(0, toEpochSeconds(platform.clock.now() - joinedAt))
      dispatch(countersSkipped({ groupId, count }))
    }
    try {
      await flush()
      await keyring.markCountersExact()
    } catch {
      // The disk is still full, and the next start skips again.
    }
  }
}

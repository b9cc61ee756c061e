import { readSyncWindow } from '../../../store/db/syncWindow'
import { HOUR_MS } from '../../../tools/durations'

// Messages also leave the window by age, which no write announces.
const MAX_CACHE_AGE_MS = HOUR_MS

/** Keeps a group's sync window between writes, because every packet consults it. */
export function createWindowCache(clock, groupId) {
  let cached = null

  return {
    async read(query) {
      const now = clock.now()
      if (!cached || Math.abs(now - cached.readAt) > MAX_CACHE_AGE_MS) {
        cached = { messages: await readSyncWindow(query, groupId, now), readAt: now }
      }
      return cached.messages
    },
    clear() {
      cached = null
    }
  }
}

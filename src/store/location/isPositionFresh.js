import { MAX_FIX_AGE_MS } from '../../protocol/positions'

/** A fix dated after `now` was taken before the clock was set back, so its age is unknown. */
export function isPositionFresh(position, now) {
  return position !== null && position.at <= now && now - position.at < MAX_FIX_AGE_MS
}

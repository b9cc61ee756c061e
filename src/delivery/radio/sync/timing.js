// Every timer and bound of radio sync. docs/benchmarks/delivery.md gives the figures that they achieve.
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../tools/durations'

const createRange = (minSeconds, maxSeconds) => ({ minMs: minSeconds * SECOND_MS, maxMs: maxSeconds * SECOND_MS })

export const NO_DELAY = createRange(0, 0)

/** From a new message to its receipt. It starts after the mesh has finished relaying the message. */
export const RECEIPT_DELAY = createRange(5, 25)
export const SOS_RECEIPT_DELAY = createRange(3, 8)

/** From a request, or from seeing a gap, to this phone's own answer. */
export const ANSWER_DELAY = createRange(1, 5)

/** For an answer that any member could give. Whoever overhears it first stays silent. */
export const SHARED_ANSWER_DELAY = createRange(6, 18)
export const RETRANSMISSION_DELAY = createRange(1, 9)

/** Between checks for members who lack a message: while one of them is in range, and otherwise. */
export const NEARBY_PROBE_INTERVAL = createRange(30, 45)
export const PROBE_INTERVAL = createRange(90, 150)

/** A member counts as in range for this long after a packet that no node relayed. */
export const NEARBY_DURATION_MS = 2 * MINUTE_MS

/** A member is probed for this long after a message was stored. Older ones wait for a packet from that member or a summary. */
export const MAX_PROBE_AGE_MS = 45 * MINUTE_MS
export const MAX_SOS_PROBE_AGE_MS = DAY_MS

/** The least time between two probes that a member's packets trigger: direct ones, and relayed ones. */
export const CONTACT_COOLDOWN_MS = MINUTE_MS
export const RELAYED_CONTACT_COOLDOWN_MS = 10 * MINUTE_MS

/** Between summaries: while any receipt is missing, and otherwise. */
export const SUMMARY_INTERVAL = createRange(450, 750)
export const IDLE_SUMMARY_INTERVAL = createRange(1500, 2100)
export const RECONNECTION_SUMMARY_DELAY = createRange(10, 30)

// Some gaps are permanent: a text too long for radio, a replaced SOS alert, a message from before the join.
export const MAX_GAP_REQUEST_COUNT = 3
export const MAX_PROFILE_REQUEST_COUNT = 10
export const MAX_RETRANSMISSION_COUNT = 20
export const RETRANSMISSION_COOLDOWN_MS = 12 * SECOND_MS

/** Up to this many receipt requests are cheaper than a summary request and its long answer. */
export const MAX_TARGETED_REQUEST_COUNT = 3

/** The receipt requests for other authors' messages that one summary carries. */
export const MAX_CARRIED_REQUEST_COUNT = 5

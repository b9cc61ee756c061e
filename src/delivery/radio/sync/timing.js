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
export const RETRANSMISSION_DELAY = createRange(1, 6)

/** A receipt is overdue this long after its message was stored. */
export const RECEIPT_WAIT_MS = 30 * SECOND_MS

/** Between searches for members who lack a message: when one of them was heard recently, and otherwise. */
export const RECENT_SEARCH_INTERVAL = createRange(30, 50)
export const SEARCH_INTERVAL = createRange(60, 100)
export const RECENT_CONTACT_MS = 10 * MINUTE_MS

/** A search lasts this long after a message was stored. Then it waits for a packet from the member, or a summary. */
export const MAX_SEARCH_DURATION_MS = 40 * MINUTE_MS
export const MAX_SOS_SEARCH_DURATION_MS = DAY_MS

/** After a packet that no node relayed, its sender gets retries at this interval for this long. */
export const CONTACT_RETRY_INTERVAL = createRange(10, 15)
export const CONTACT_DURATION_MS = 45 * SECOND_MS

/** A member who was not heard for this long is sent up to this many messages without being asked first. */
export const SEPARATION_MS = 2 * MINUTE_MS
export const MAX_PUSHED_MESSAGE_COUNT = 4

/** The least time between two probes that other nodes have to relay. */
export const RELAYED_PROBE_COOLDOWN_MS = 10 * MINUTE_MS

/** Between summaries: while any receipt is missing, and otherwise. */
export const SUMMARY_INTERVAL = createRange(450, 750)
export const IDLE_SUMMARY_INTERVAL = createRange(1500, 2100)
export const RECONNECTION_SUMMARY_DELAY = createRange(10, 30)

// Some gaps are permanent: a text too long for radio, a replaced SOS alert, a message from before the join.
export const MAX_GAP_REQUEST_COUNT = 3
export const MAX_PROFILE_REQUEST_COUNT = 10
export const MAX_RETRANSMISSION_COUNT = 40
export const RETRANSMISSION_COOLDOWN_MS = 6 * SECOND_MS

/** Up to this many receipt requests are cheaper than a summary request and its long answer. */
export const MAX_TARGETED_REQUEST_COUNT = 3

/** The receipt requests for other authors' messages that one summary carries. */
export const MAX_CARRIED_REQUEST_COUNT = 5

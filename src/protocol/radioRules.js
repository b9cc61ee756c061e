// The decisions of the radio route, as pure functions. `members` are the other members still in the group,
// and a `SyncMessage` is what src/store/db/syncWindow.js reads.
import { HOUR_MS, SECOND_MS } from '../tools/durations'
import { findHighestMissing, includesCounter, toRanges } from './counterRanges'
import { getReach, isAddressee } from './reach'

// An own message goes out on both routes. Only a radio copy that had to wait longer than this can be dropped.
const IMMEDIATE_COPY_MS = 10 * SECOND_MS
// Later than this, a text-port copy would look current to a companion. Members get it by sync.
export const MAX_TEXT_COPY_AGE_MS = HOUR_MS

export const hasTracker = (member) => member.source === 'app' && member.nodeNumber !== null

// A member whose profile has not arrived was met by radio, or will soon be known.
export const mayHaveTracker = (member) => hasTracker(member) || (member.source === 'app' && member.profileAt === null)

/** Whether a message that is queued for the radio still has to be transmitted. */
export function needsRadioCopy(message, members, now) {
  if (message.state === 'queued') return true
  const ageMs = now - message.createdAt
  if (ageMs > MAX_TEXT_COPY_AGE_MS) return false

  const { pending, unconfirmable } = getReach(message, members)
  if (message.sosCounter !== null || unconfirmable.length > 0) return true
  if (message.isOwn) return ageMs <= IMMEDIATE_COPY_MS || pending.length > 0

  // An author with a tracker makes the first radio copy, and sync fills the gaps with less airtime.
  const author = members.find(({ memberId }) => memberId === message.senderId)
  return !(author && hasTracker(author)) && pending.some(mayHaveTracker)
}

/** Whether the mesh's silence after the first text-port copy is worth a second one. */
export const needsSecondTextCopy = (message, members) =>
  message.state === 'queued' || getReach(message, members).unconfirmable.length > 0

// History gets no receipts, and a failed message waits for its author's decision.
const isShared = ({ isHistory, isFailed }) => !isHistory && !isFailed

const getCounters = (messages) => messages.map(({ counter }) => counter)

const filterByAuthor = (messages, authorId) => messages.filter(({ senderId }) => senderId === authorId)

/** The counters of an author that this phone acknowledges. */
export const getHoldings = (messages, authorId) =>
  toRanges(getCounters(filterByAuthor(messages, authorId).filter(isShared)))

/** The counters of an author that `memberId` is proven to have. */
export const getProvenRanges = (messages, authorId, memberId) =>
  toRanges(getCounters(filterByAuthor(messages, authorId).filter(({ holderIds }) => holderIds.includes(memberId))))

/** The messages for which `ranges` is this phone's first proof that `memberId` has them. */
export const findNewlyProven = (messages, memberId, { authorId, ranges }) =>
  filterByAuthor(messages, authorId).filter(
    ({ counter, holderIds }) =>
      authorId !== memberId && includesCounter(ranges, counter) && !holderIds.includes(memberId)
  )

/** The highest counter in another member's holdings that this phone lacks, or null. */
export const findGap = (messages, { authorId, ranges }) =>
  findHighestMissing(ranges, new Set(getCounters(filterByAuthor(messages, authorId))))

/** The messages addressed to `member` with no proof of arrival. */
export const findUnconfirmed = (messages, member) =>
  messages.filter(
    (message) => isShared(message) && isAddressee(member, message) && !message.holderIds.includes(member.memberId)
  )

/** The unconfirmed messages that a retransmission could bring to `member`. */
export const findDeliverable = (messages, member) =>
  findUnconfirmed(messages, member).filter(({ isTransmittable }) => isTransmittable)

/** One receipt request for the first counter of each run of `messages`, which `memberId` has not confirmed. */
export function createReceiptRequests(messages, memberId) {
  const authorIds = [...new Set(messages.map(({ senderId }) => senderId))]
  return authorIds.flatMap((authorId) =>
    toRanges(getCounters(filterByAuthor(messages, authorId))).map(([counter]) => ({
      type: 'receiptRequest',
      authorId,
      memberId,
      counter
    }))
  )
}

/** Whether this phone has the proof that a receipt request asks for. */
export const canAnswerReceiptRequest = (messages, { authorId, memberId, counter }) =>
  includesCounter(getProvenRanges(messages, authorId, memberId), counter)

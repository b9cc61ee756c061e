// The items that radio sync hands to a frame batcher. Each creates its records from `{ messages, members }`,
// where `members` includes this phone's own and those who have left.
import { includesCounter } from '../../../protocol/counterRanges'
import {
  createReceiptRequests,
  findDeliverable,
  findUnconfirmed,
  getHoldings,
  getProvenRanges
} from '../../../protocol/radioRules'
import { createMemberRecord } from '../profileSender'
import { MAX_CARRIED_REQUEST_COUNT, MAX_TARGETED_REQUEST_COUNT } from './timing'

const findMember = (members, memberId) => members.find((member) => member.memberId === memberId)

export const getReceiptsKey = (authorId, memberId) => `receipts:${authorId}:${memberId}`
export const getProfileKey = (memberId) => `profile:${memberId}`

export const createHoldingsItem = (authorId, hopLimit) => ({
  key: `holdings:${authorId}`,
  hopLimit,
  createRecords: ({ messages }) => [{ type: 'holdings', authorId, ranges: getHoldings(messages, authorId) }]
})

/** Another member's receipts for an author's messages, if this phone knows of the one for `counter`. */
export const createReceiptsItem = ({ authorId, memberId, counter }, hopLimit) => ({
  key: getReceiptsKey(authorId, memberId),
  hopLimit,
  createRecords({ messages }) {
    const ranges = getProvenRanges(messages, authorId, memberId)
    return includesCounter(ranges, counter) ? [{ type: 'receipts', authorId, memberId, ranges }] : []
  }
})

export const createSummaryRequestItem = (memberId) => ({
  key: `probe:${memberId}`,
  hopLimit: 0,
  createRecords: () => [{ type: 'summaryRequest', memberId }]
})

/** Asks a member who may lack messages what it has. `isPending(message)` excludes those already on their way. */
export const createProbeItem = (memberId, hopLimit, isPending) => ({
  key: `probe:${memberId}`,
  hopLimit,
  createRecords({ messages, members }) {
    const deliverable = findDeliverable(messages, findMember(members, memberId))
    const requests = createReceiptRequests(
      deliverable.filter((message) => !isPending(message)),
      memberId
    )
    return requests.length > MAX_TARGETED_REQUEST_COUNT ? [{ type: 'summaryRequest', memberId }] : requests
  }
})

/**
 * Asks anyone in range for missing receipts: all those for this phone's messages, and a few for other authors',
 * which carries receipts across several hops. `round` rotates through the latter.
 */
export const createReceiptRequestsItem = (ownMemberId, round) => ({
  key: 'receiptRequests',
  hopLimit: 0,
  createRecords({ messages, members }) {
    const requests = members
      .filter(({ memberId, source }) => memberId !== ownMemberId && source === 'app')
      .flatMap((member) => createReceiptRequests(findUnconfirmed(messages, member), member.memberId))
    const ownRequests = requests.filter(({ authorId }) => authorId === ownMemberId)
    const otherRequests = requests.filter(({ authorId }) => authorId !== ownMemberId)
    const pageCount = Math.ceil(otherRequests.length / MAX_CARRIED_REQUEST_COUNT)
    const start = (round % pageCount) * MAX_CARRIED_REQUEST_COUNT
    return [...ownRequests, ...otherRequests.slice(start, start + MAX_CARRIED_REQUEST_COUNT)]
  }
})

export const createProfileItem = (memberId, hopLimit) => ({
  key: getProfileKey(memberId),
  hopLimit,
  createRecords({ members }) {
    const member = findMember(members, memberId)
    return member?.hasLeft || (member?.displayName && member.profileAt !== null) ? [createMemberRecord(member)] : []
  }
})

/** Asks for a member's profile, unless one newer than `knownProfileAt` arrives first. */
export const createProfileRequestItem = (memberId, knownProfileAt, hopLimit) => ({
  key: `profileRequest:${memberId}`,
  hopLimit,
  createRecords: ({ members }) =>
    findMember(members, memberId)?.profileAt > knownProfileAt ? [] : [{ type: 'profileRequest', memberId }]
})

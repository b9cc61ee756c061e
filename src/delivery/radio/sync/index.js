import { includesCounter } from '../../../protocol/counterRanges'
import { decodeRadioMessageId } from '../../../protocol/identifiers'
import { canAnswerReceiptRequest, findDeliverable, findGap, hasTracker } from '../../../protocol/radioRules'
import { selectHasInternet } from '../../../store/connectivity'
import { selectAllMembers, selectMember, selectMembers } from '../../../store/members'
import { createFrameBatcher } from '../frameBatcher'
import { PRIORITIES } from '../transmitQueue'
import {
  createHoldingsItem,
  createProfileItem,
  createProfileRequestItem,
  createReceiptsItem,
  getProfileKey,
  getReceiptsKey
} from './outgoingItems'
import { createProber } from './prober'
import { createRetransmitter } from './retransmitter'
import { createSummaryScheduler } from './summaryScheduler'
import {
  ANSWER_DELAY,
  MAX_GAP_REQUEST_COUNT,
  MAX_PROFILE_REQUEST_COUNT,
  RECEIPT_DELAY,
  SHARED_ANSWER_DELAY,
  SOS_RECEIPT_DELAY
} from './timing'
import { createWindowCache } from './windowCache'

/**
 * One group's radio sync: receipts, and the repair of missed messages. An answer is allowed as many hops as
 * the packet that caused it has travelled, so that neighbours talk without relays.
 */
export function createRadioSync(context, queue, group) {
  const { platform, store, database } = context
  const { clock, crypto } = platform
  const requestCounts = new Map()
  const windowCache = createWindowCache(clock, group.id)

  const getMember = (memberId) => selectMember(store.getState(), group.id, memberId)
  const getMembers = () => selectMembers(store.getState(), group.id)
  const loadState = async () => ({
    messages: await windowCache.read(database.query),
    members: selectAllMembers(store.getState(), group.id)
  })
  const createBatcher = (priority) => createFrameBatcher({ crypto, queue, group, priority, loadState })

  const batcher = createBatcher(PRIORITIES.receipt)
  const retransmitter = createRetransmitter(context, createBatcher)
  const dependencies = { clock, crypto, batcher, loadState, getMembers }
  const prober = createProber({ ...dependencies, retransmitter })
  const summaryScheduler = createSummaryScheduler({ ...dependencies, queueSummary, ownMemberId: group.memberId })

  /** Counts one more request for `key`, and returns whether it is within `maxCount`. */
  function countRequest(key, maxCount) {
    requestCounts.set(key, (requestCounts.get(key) ?? 0) + 1)
    return requestCounts.get(key) <= maxCount
  }

  /** This phone's holdings of every author. It also tells the receivers who is in the group. */
  function queueSummary(hopLimit, delayRange) {
    for (const { memberId } of [group, ...getMembers()]) batcher.add(createHoldingsItem(memberId, hopLimit), delayRange)
  }

  function requestProfile(memberId, hopLimit) {
    const knownProfileAt = getMember(memberId)?.profileAt ?? null
    if (countRequest(`profile:${memberId}:${knownProfileAt}`, MAX_PROFILE_REQUEST_COUNT)) {
      batcher.add(createProfileRequestItem(memberId, knownProfileAt, hopLimit), SHARED_ANSWER_DELAY)
    }
  }

  function requestMissingProfile(memberId, hopLimit) {
    const member = getMember(memberId)
    if (memberId !== group.memberId && member?.source !== 'radio' && !member?.profileAt)
      requestProfile(memberId, hopLimit)
  }

  /** Members without a tracker confirm by internet, which the author of a radio message may not have. */
  function relayInternetReceipts({ senderId: authorId, counter }, hopLimit, delayRange) {
    const author = getMember(authorId)
    if (!selectHasInternet(store.getState()) || !author || !hasTracker(author)) return
    for (const { memberId } of getMembers().filter((member) => member.source === 'app' && !hasTracker(member))) {
      batcher.add(createReceiptsItem({ authorId, memberId, counter }, hopLimit), delayRange)
    }
  }

  /** A copy of a message has arrived, on either port. */
  function handleMessage({ id, isNew, payload }, hopCount) {
    retransmitter.handleCopy(id)
    if (!isNew) return
    const radioMessageId = decodeRadioMessageId(payload.i)
    const delayRange = payload.x === undefined ? RECEIPT_DELAY : SOS_RECEIPT_DELAY
    batcher.add(createHoldingsItem(radioMessageId.senderId, hopCount), delayRange)
    relayInternetReceipts(radioMessageId, hopCount, delayRange)
    requestMissingProfile(radioMessageId.senderId, hopCount)
  }

  function handleHoldings(record, { senderId, hopCount, messages }) {
    const { authorId, ranges } = record
    batcher.remove(getReceiptsKey(authorId, senderId))

    const lackedMessages = findDeliverable(messages, getMember(senderId)).filter(
      (message) => message.senderId === authorId && !includesCounter(ranges, message.counter)
    )
    lackedMessages.forEach((message) => retransmitter.retransmit(message, senderId, hopCount))

    const gap = findGap(messages, record)
    const isRequested = gap !== null && countRequest(`gap:${authorId}:${gap}`, MAX_GAP_REQUEST_COUNT)
    if (isRequested) batcher.add(createHoldingsItem(authorId, hopCount), ANSWER_DELAY)

    requestMissingProfile(authorId, hopCount)
    // The sender lists a member who has left, and may not know it.
    if (getMember(authorId)?.hasLeft && countRequest(`departure:${senderId}:${authorId}`, MAX_GAP_REQUEST_COUNT)) {
      batcher.add(createProfileItem(authorId, hopCount), SHARED_ANSWER_DELAY)
    }
  }

  function handleReceiptRequest(record, { hopCount, messages }) {
    if (record.memberId === group.memberId) batcher.add(createHoldingsItem(record.authorId, hopCount), ANSWER_DELAY)
    else if (canAnswerReceiptRequest(messages, record))
      batcher.add(createReceiptsItem(record, hopCount), SHARED_ANSWER_DELAY)
  }

  const cancelProfile = ({ payload }) => batcher.remove(getProfileKey(payload.m))

  const recordHandlers = {
    holdings: handleHoldings,
    receipts: ({ authorId, memberId }) => batcher.remove(getReceiptsKey(authorId, memberId)),
    receiptRequest: handleReceiptRequest,
    summaryRequest: ({ memberId }, { hopCount }) => memberId === group.memberId && queueSummary(hopCount, ANSWER_DELAY),
    profileRequest: ({ memberId }, { hopCount }) =>
      batcher.add(
        createProfileItem(memberId, hopCount),
        memberId === group.memberId ? ANSWER_DELAY : SHARED_ANSWER_DELAY
      ),
    profile: cancelProfile,
    departure: cancelProfile
  }

  /** Answers a frame whose content has been stored. */
  async function handleFrame({ senderId, records }, { hopCount, nodeNumber }) {
    const { messages } = await loadState()
    if (!getMember(senderId)) return
    for (const record of records) recordHandlers[record.type]?.(record, { senderId, hopCount, messages })
    // The profile is missing, or its sender has changed trackers since.
    if (getMember(senderId).nodeNumber !== nodeNumber) requestProfile(senderId, hopCount)
    await prober.handleContact(getMember(senderId), hopCount)
  }

  async function handleNodeHeard(nodeNumber, hopCount) {
    const member = getMembers().find((candidate) => hasTracker(candidate) && candidate.nodeNumber === nodeNumber)
    if (member) await prober.handleContact(member, hopCount)
  }

  return {
    handleMessage,
    handleFrame,
    handleNodeHeard,
    handleMessagesChanged() {
      windowCache.clear()
      prober.handleMessagesChanged()
      summaryScheduler.handleMessagesChanged()
    },
    readWindow: windowCache.read,
    setEnabled(isEnabled) {
      prober.setEnabled(isEnabled)
      summaryScheduler.setEnabled(isEnabled)
    },
    stop() {
      prober.stop()
      summaryScheduler.stop()
    }
  }
}

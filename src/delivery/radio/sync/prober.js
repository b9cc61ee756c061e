import { findDeliverable, mayHaveTracker } from '../../../protocol/radioRules'
import { getRandomDelay } from '../../../tools/random'
import { createTask } from '../../../tools/task'
import { createTimer } from '../../../tools/timer'
import { createProbeItem, createSummaryRequestItem } from './outgoingItems'
import {
  ANSWER_DELAY,
  CONTACT_DURATION_MS,
  CONTACT_RETRY_INTERVAL,
  MAX_PUSHED_MESSAGE_COUNT,
  MAX_SEARCH_DURATION_MS,
  MAX_SOS_SEARCH_DURATION_MS,
  NO_DELAY,
  RECEIPT_WAIT_MS,
  RECENT_CONTACT_MS,
  RECENT_SEARCH_INTERVAL,
  RELAYED_PROBE_COOLDOWN_MS,
  SEARCH_INTERVAL,
  SEPARATION_MS,
  SHARED_ANSWER_DELAY
} from './timing'

/**
 * The part of radio sync that speaks first. A member who lacks a message cannot know it, so every holder
 * searches for the members without a receipt. A link at the edge of range lasts a minute and loses most
 * packets, so once such a member is heard the holder retransmits without waiting to be asked, and retries fast.
 */
export function createProber({ clock, crypto, batcher, retransmitter, loadState, getMembers }) {
  const searchTask = createTask(clock, searchForMembers)
  const retryTask = createTask(clock, retryContacts)
  const searchTimer = createTimer(clock, searchTask.request)
  const retryTimer = createTimer(clock, retryTask.request)
  const contactTimes = new Map()
  const relayedProbeTimes = new Map()
  let isEnabled = false

  const getElapsedMs = (time = -Infinity) => Math.abs(clock.now() - time)
  const wasHeardWithin = ({ memberId }, durationMs) => getElapsedMs(contactTimes.get(memberId)) < durationMs
  const isFresh = ({ isSos, receivedAt }) =>
    getElapsedMs(receivedAt) < (isSos ? MAX_SOS_SEARCH_DURATION_MS : MAX_SEARCH_DURATION_MS)

  function startTimer(timer, delayRange) {
    if (isEnabled && !timer.isRunning()) timer.start(getRandomDelay(crypto, delayRange))
  }

  /** The messages that `member` has had the time to confirm, and has not. */
  const findOverdue = (messages, member) =>
    findDeliverable(messages, member).filter(({ receivedAt }) => getElapsedMs(receivedAt) >= RECEIPT_WAIT_MS)

  function probe(member, hopLimit, delayRange) {
    batcher.add(createProbeItem(member.memberId, hopLimit, retransmitter.isPending), delayRange)
  }

  /** Sends a few fresh messages unasked, or else only the question. */
  function pushOrProbe(member, overdueMessages) {
    const messages = overdueMessages.filter((message) => isFresh(message) && !retransmitter.isPending(message))
    if (messages.length > 0) retransmitter.push(messages.slice(0, MAX_PUSHED_MESSAGE_COUNT), member.memberId)
    else probe(member, 0, ANSWER_DELAY)
  }

  async function searchForMembers() {
    const { messages } = await loadState()
    const members = getMembers().filter(
      (member) => mayHaveTracker(member) && findDeliverable(messages, member).some(isFresh)
    )
    if (members.length === 0) return

    for (const member of members.filter((candidate) => findOverdue(messages, candidate).length > 0)) {
      if (wasHeardWithin(member, SEPARATION_MS)) probe(member, 0, NO_DELAY)
      else batcher.add(createSummaryRequestItem(member.memberId), NO_DELAY)
    }
    const isRecent = members.some((member) => wasHeardWithin(member, RECENT_CONTACT_MS))
    startTimer(searchTimer, isRecent ? RECENT_SEARCH_INTERVAL : SEARCH_INTERVAL)
  }

  async function retryContacts() {
    const { messages } = await loadState()
    for (const member of getMembers().filter((candidate) => wasHeardWithin(candidate, CONTACT_DURATION_MS))) {
      const overdueMessages = findOverdue(messages, member)
      if (overdueMessages.every(retransmitter.isExhausted)) continue
      pushOrProbe(member, overdueMessages)
      startTimer(retryTimer, CONTACT_RETRY_INTERVAL)
    }
  }

  function handleDirectContact(member, overdueMessages) {
    const wasSeparated = !wasHeardWithin(member, SEPARATION_MS)
    contactTimes.set(member.memberId, clock.now())
    if (overdueMessages.length === 0) return
    if (wasSeparated) pushOrProbe(member, overdueMessages)
    else if (!retryTimer.isRunning()) probe(member, 0, ANSWER_DELAY)
    startTimer(retryTimer, CONTACT_RETRY_INTERVAL)
  }

  function handleRelayedContact(member, overdueMessages, hopCount) {
    if (overdueMessages.length === 0 || wasHeardWithin(member, SEPARATION_MS)) return
    if (getElapsedMs(relayedProbeTimes.get(member.memberId)) < RELAYED_PROBE_COOLDOWN_MS) return
    relayedProbeTimes.set(member.memberId, clock.now())
    probe(member, hopCount, SHARED_ANSWER_DELAY)
  }

  return {
    /** Whether the group's radio is available. */
    setEnabled(value) {
      isEnabled = value
      if (isEnabled) return startTimer(searchTimer, RECENT_SEARCH_INTERVAL)
      searchTimer.stop()
      retryTimer.stop()
    },

    handleMessagesChanged: () => startTimer(searchTimer, RECENT_SEARCH_INTERVAL),

    /** A packet from the member's phone or tracker has arrived after `hopCount` relays. */
    async handleContact(member, hopCount) {
      const overdueMessages = findOverdue((await loadState()).messages, member)
      if (hopCount === 0) handleDirectContact(member, overdueMessages)
      else handleRelayedContact(member, overdueMessages, hopCount)
    },

    stop() {
      isEnabled = false
      for (const part of [searchTask, retryTask, searchTimer, retryTimer]) part.stop()
    }
  }
}

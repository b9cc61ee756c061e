import { findDeliverable, findUnconfirmed, mayHaveTracker } from '../../../protocol/radioRules'
import { getRandomDelay } from '../../../tools/random'
import { createTask } from '../../../tools/task'
import { createTimer } from '../../../tools/timer'
import { createProbeItem, createReceiptRequestsItem } from './outgoingItems'
import {
  ANSWER_DELAY,
  CONTACT_COOLDOWN_MS,
  IDLE_SUMMARY_INTERVAL,
  MAX_PROBE_AGE_MS,
  MAX_SOS_PROBE_AGE_MS,
  NEARBY_DURATION_MS,
  NEARBY_PROBE_INTERVAL,
  NO_DELAY,
  PROBE_INTERVAL,
  RECONNECTION_SUMMARY_DELAY,
  RELAYED_CONTACT_COOLDOWN_MS,
  SHARED_ANSWER_DELAY,
  SUMMARY_INTERVAL
} from './timing'

/**
 * The part of radio sync that speaks first. A member who lacks a message cannot know it, so every holder
 * looks for the members without a receipt: on a timer, and when it hears one of them.
 */
export function createProber({
  clock,
  crypto,
  batcher,
  retransmitter,
  loadState,
  getMembers,
  queueSummary,
  ownMemberId
}) {
  const probeTask = createTask(clock, probeMembers)
  const summaryTask = createTask(clock, sendSummary)
  const probeTimer = createTimer(clock, probeTask.request)
  const summaryTimer = createTimer(clock, summaryTask.request)
  const directContactTimes = new Map()
  const contactProbeTimes = new Map()
  let isEnabled = false
  let isIdle = false
  let summaryCount = 0

  const getElapsedMs = (time = -Infinity) => Math.abs(clock.now() - time)
  const isNearby = ({ memberId }) => getElapsedMs(directContactTimes.get(memberId)) < NEARBY_DURATION_MS
  const isUrgent = ({ isSos, receivedAt }) =>
    getElapsedMs(receivedAt) < (isSos ? MAX_SOS_PROBE_AGE_MS : MAX_PROBE_AGE_MS)
  const startTimer = (timer, delayRange) => isEnabled && timer.start(getRandomDelay(crypto, delayRange))

  function queueProbe(memberId, hopLimit, delayRange) {
    batcher.add(createProbeItem(memberId, hopLimit, retransmitter.isPending), delayRange)
  }

  async function probeMembers() {
    const { messages } = await loadState()
    const members = getMembers()
      .filter(mayHaveTracker)
      .filter((member) => findDeliverable(messages, member).some((message) => isNearby(member) || isUrgent(message)))
    if (members.length === 0) return
    members.forEach(({ memberId }) => queueProbe(memberId, 0, NO_DELAY))
    startTimer(probeTimer, members.some(isNearby) ? NEARBY_PROBE_INTERVAL : PROBE_INTERVAL)
  }

  async function sendSummary() {
    const { messages } = await loadState()
    queueSummary(0, NO_DELAY)
    batcher.add(createReceiptRequestsItem(ownMemberId, summaryCount++), NO_DELAY)
    isIdle = getMembers()
      .filter(({ source }) => source === 'app')
      .every((member) => findUnconfirmed(messages, member).length === 0)
    startTimer(summaryTimer, isIdle ? IDLE_SUMMARY_INTERVAL : SUMMARY_INTERVAL)
  }

  return {
    /** Whether the group's radio is available. */
    setEnabled(value) {
      if (isEnabled === value) return
      isEnabled = value
      probeTimer.stop()
      summaryTimer.stop()
      startTimer(summaryTimer, RECONNECTION_SUMMARY_DELAY)
      startTimer(probeTimer, NEARBY_PROBE_INTERVAL)
    },

    handleMessagesChanged() {
      if (isIdle) startTimer(summaryTimer, SUMMARY_INTERVAL)
      isIdle = false
      if (!probeTimer.isRunning()) startTimer(probeTimer, NEARBY_PROBE_INTERVAL)
    },

    /** A packet from the member's phone or tracker has arrived after `hopCount` relays. */
    handleContact(member, hopCount) {
      const isDirect = hopCount === 0
      if (!isDirect && isNearby(member)) return
      if (isDirect) directContactTimes.set(member.memberId, clock.now())

      const key = `${member.memberId}:${isDirect}`
      if (getElapsedMs(contactProbeTimes.get(key)) < (isDirect ? CONTACT_COOLDOWN_MS : RELAYED_CONTACT_COOLDOWN_MS))
        return
      contactProbeTimes.set(key, clock.now())
      queueProbe(member.memberId, hopCount, isDirect ? ANSWER_DELAY : SHARED_ANSWER_DELAY)
      if (isDirect && !probeTimer.isRunning()) startTimer(probeTimer, NEARBY_PROBE_INTERVAL)
    },

    stop() {
      isEnabled = false
      for (const part of [probeTask, summaryTask, probeTimer, summaryTimer]) part.stop()
    }
  }
}

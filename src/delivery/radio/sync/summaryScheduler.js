import { findUnconfirmed } from '../../../protocol/radioRules'
import { getRandomDelay } from '../../../tools/random'
import { createTask } from '../../../tools/task'
import { createTimer } from '../../../tools/timer'
import { createReceiptRequestsItem } from './outgoingItems'
import { IDLE_SUMMARY_INTERVAL, NO_DELAY, RECONNECTION_SUMMARY_DELAY, SUMMARY_INTERVAL } from './timing'

/** Sends the periodic summary, with requests for the receipts that this phone lacks. */
export function createSummaryScheduler({ clock, crypto, batcher, loadState, getMembers, queueSummary, ownMemberId }) {
  const task = createTask(clock, sendSummary)
  const timer = createTimer(clock, task.request)
  let isEnabled = false
  let isIdle = false
  let summaryCount = 0

  const startTimer = (delayRange) => isEnabled && timer.start(getRandomDelay(crypto, delayRange))

  async function sendSummary() {
    const { messages } = await loadState()
    queueSummary(0, NO_DELAY)
    batcher.add(createReceiptRequestsItem(ownMemberId, summaryCount++), NO_DELAY)
    isIdle = getMembers().every((member) => member.source !== 'app' || findUnconfirmed(messages, member).length === 0)
    startTimer(isIdle ? IDLE_SUMMARY_INTERVAL : SUMMARY_INTERVAL)
  }

  return {
    /** Whether the group's radio is available. */
    setEnabled(value) {
      if (isEnabled === value) return
      isEnabled = value
      isIdle = false
      timer.stop()
      startTimer(RECONNECTION_SUMMARY_DELAY)
    },
    handleMessagesChanged() {
      if (isIdle) startTimer(SUMMARY_INTERVAL)
      isIdle = false
    },
    stop() {
      isEnabled = false
      task.stop()
      timer.stop()
    }
  }
}

import { radioWaitChanged, selectHasGroupRadio, selectRadioWaitReason } from '../../store/connectivity'
import { selectGroup } from '../../store/groups'
import { SECOND_MS } from '../../tools/durations'
import { createTask } from '../../tools/task'
import { createTimer } from '../../tools/timer'
import { createAirtimeBudget } from './airtimeBudget'

/** A lower `rank` leaves first. A packet waits while the tracker has used more than `maxAirtimePercent` of an hour. */
export const PRIORITIES = {
  sos: { rank: 0, maxAirtimePercent: Infinity, trackerPriority: 'alert' },
  message: { rank: 1, maxAirtimePercent: 5, trackerPriority: 'message' },
  // Sync stops earlier, which leaves airtime for messages and for the relaying that the app cannot hold back.
  receipt: { rank: 2, maxAirtimePercent: 4, trackerPriority: 'background' },
  retransmission: { rank: 3, maxAirtimePercent: 4, trackerPriority: 'background' }
}

const BUDGET_CHECK_INTERVAL_MS = 30 * SECOND_MS
const DUTY_CYCLE_RETRY_MS = 30 * SECOND_MS
const STORAGE_RETRY_MS = 60 * SECOND_MS
// After a packet, the channel is left to the other trackers for this many times its airtime.
const PAUSE_AIRTIME_FACTOR = 2

const compareJobs = (first, second) => first.priority.rank - second.priority.rank || first.order - second.order

/**
 * The one queue in front of the tracker. A job is `{ key, groupId, priority, prepare, onFinished? }`.
 * `prepare()` runs at the last moment and returns null when there is nothing left to send, or the options of `meshLink.send` with
 * `onSent(result)` and, optionally, `onRefused(error)`. A refused job is prepared again later.
 */
export function createTransmitQueue({ platform: { clock }, store, keyring, meshLink }) {
  const jobs = new Map()
  const budget = createAirtimeBudget(clock, meshLink)
  const task = createTask(clock, transmitDueJobs)
  const pauseTimer = createTimer(clock, task.request)
  const budgetTimer = createTimer(clock, task.request)
  let nextOrder = 0
  // Messages leave one at a time, which keeps their order and does not fill the tracker's queue when nobody answers.
  let isAwaitingAcknowledgement = false

  function setWaitReason(reason) {
    if (selectRadioWaitReason(store.getState()) !== reason) store.dispatch(radioWaitChanged(reason))
  }

  function isBlocked({ priority }) {
    if (priority === PRIORITIES.sos) return false
    return pauseTimer.isRunning() || (priority === PRIORITIES.message && isAwaitingAcknowledgement)
  }

  const listDueJobs = () =>
    [...jobs.values()]
      .filter(({ timer, groupId }) => !timer.isRunning() && selectHasGroupRadio(store.getState(), groupId))
      .sort(compareJobs)

  function awaitAcknowledgement(acknowledgement) {
    isAwaitingAcknowledgement = true
    acknowledgement.then(() => {
      isAwaitingAcknowledgement = false
      task.request()
    })
  }

  async function transmit(job) {
    const packet = await job.prepare()
    const group = selectGroup(store.getState(), job.groupId)
    if (!packet || !group) return

    const { onSent, onRefused, ...options } = packet
    const channel = { name: group.radioChannelName, psk: keyring.getGroupKeys(group.id).psk }
    let result
    try {
      result = await meshLink.send({ ...options, channel, priority: job.priority.trackerPriority })
    } catch (error) {
      if (error.reason === 'dutyCycle') setWaitReason('dutyCycle')
      await onRefused?.(error)
      const retryAfterMs = error.reason === 'dutyCycle' ? DUTY_CYCLE_RETRY_MS : undefined
      throw Object.assign(error, { isExpected: Boolean(error.reason), retryAfterMs })
    }

    const airtimeMs = meshLink.getAirtimeMs(options.payload.length)
    budget.record(airtimeMs)
    pauseTimer.start(PAUSE_AIRTIME_FACTOR * airtimeMs)
    if (job.priority === PRIORITIES.message) awaitAcknowledgement(result.acknowledgement)
    setWaitReason(null)
    await onSent(result)
  }

  async function runJob(job) {
    try {
      await transmit(job)
    } catch (error) {
      // A refusal concerns every job. A storage failure concerns this one, and must not block an unsaved SOS.
      if (error.reason) throw error
      console.warn(`Radio job ${job.key} failed:`, error)
      if (jobs.get(job.key) === job) job.timer.start(STORAGE_RETRY_MS)
      return
    }
    if (jobs.get(job.key) !== job) return
    jobs.delete(job.key)
    job.onFinished?.()
  }

  async function transmitDueJobs({ isStopped }) {
    while (!isStopped()) {
      const dueJobs = listDueJobs()
      if (dueJobs.length === 0) return setWaitReason(null)
      const job = dueJobs.find((dueJob) => !isBlocked(dueJob))
      if (!job) return

      if (budget.getUsedPercent() > job.priority.maxAirtimePercent) {
        setWaitReason(job.priority === PRIORITIES.message ? 'airtimeBudget' : null)
        return budgetTimer.start(BUDGET_CHECK_INTERVAL_MS)
      }

      await runJob(job)
    }
  }

  function remove(key) {
    jobs.get(key)?.timer.stop()
    jobs.delete(key)
  }

  return {
    /** Queues `job` to leave after `delayMs`. A job with the same key keeps its position, and the earlier time. */
    add(job, delayMs = 0) {
      const dueTime = clock.now() + delayMs
      const queuedJob = jobs.get(job.key)
      if (queuedJob && (queuedJob.dueTime <= dueTime || !queuedJob.timer.isRunning())) return

      const wake = job.priority === PRIORITIES.sos ? task.requestNow : task.request
      const newJob = queuedJob ?? { ...job, order: nextOrder++, timer: createTimer(clock, wake) }
      jobs.set(job.key, Object.assign(newJob, { dueTime }))
      newJob.timer.stop()
      if (delayMs > 0) newJob.timer.start(delayMs)
      else wake()
    },
    has: (key) => jobs.has(key),
    remove,
    removeGroup(groupId) {
      for (const job of [...jobs.values()]) if (job.groupId === groupId) remove(job.key)
    },
    /** Call when the radio has become available or unavailable for a group. */
    resume: task.requestNow,
    stop() {
      task.stop()
      pauseTimer.stop()
      budgetTimer.stop()
      for (const key of [...jobs.keys()]) remove(key)
    }
  }
}

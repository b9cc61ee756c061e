import { MINUTE_MS, SECOND_MS } from '../../src/tools/durations'
import { delay } from '../../src/tools/timer'
import { createSeededRandom } from '../mesh/seededRandom'

import { createLedger } from './ledger'
import { isPhoneReady, PHONE_FAULTS } from './phoneFaults'

// Indexes of each group's phones. Every phone is in one or two groups.
const GROUP_PHONE_INDEXES = [
  [0, 1, 2, 3],
  [2, 3, 4, 5],
  [4, 5, 6, 7]
]
const PHONE_COUNT = 8

const SEND_INTERVAL_MS = 40
const MAX_PAUSE_MS = 4 * SECOND_MS
const MESSAGES_PER_PHONE_FAULT = 20
const MESSAGES_PER_SERVER_FAULT = 400
const SETTLE_POLL_INTERVAL_MS = 5 * SECOND_MS
const SETTLE_TIMEOUT_MS = 10 * MINUTE_MS

/** Adds the phones and groups that `runScenario` uses to `world`, and returns the groups. */
export async function createGroups(world) {
  for (let index = 0; index < PHONE_COUNT; index++) await world.addPhone({ name: `Phone ${index}` })
  const groups = []
  for (const indexes of GROUP_PHONE_INDEXES) {
    const phones = indexes.map((index) => world.phones[index])
    groups.push({ id: await world.createGroup(`Group ${groups.length}`, phones), phones })
  }
  return groups
}

/**
 * Sends texts until the apps have accepted `messageCount` of them, under every one of PHONE_FAULTS and
 * `serverFaults` in turn. It then waits for the phones to agree, restarts them and checks them again.
 */
export async function runScenario({ world, groups, serverFaults, messageCount, seed, onProgress = () => {} }) {
  const { clock, phones } = world
  const random = createSeededRandom(seed)
  const ledger = createLedger()
  const faultCounts = {}
  const activePhoneFaults = new Map()
  let attemptCount = 0
  let phoneFaultCount = 0

  const pick = (items) => items[random.nextInteger(items.length)]
  const pause = () => delay(clock, random.nextInteger(MAX_PAUSE_MS))

  async function injectFault(faults, index, context) {
    const names = Object.keys(faults)
    const name = names[index % names.length]
    faultCounts[name] = (faultCounts[name] ?? 0) + 1
    await faults[name]({ random, pause, ...context })
  }

  function startPhoneFault() {
    const phone = pick(phones.filter((candidate) => !activePhoneFaults.has(candidate)))
    if (!phone) return
    const fault = injectFault(PHONE_FAULTS, phoneFaultCount++, { phone })
    activePhoneFaults.set(
      phone,
      fault.then(() => activePhoneFaults.delete(phone))
    )
  }

  async function sendUntil(acceptedCount) {
    while (ledger.countOutcomes('accepted') < acceptedCount) {
      if (attemptCount > 2 * messageCount) throw new Error(`The apps refused over half of ${attemptCount} sends`)
      const group = pick(groups)
      const sender = pick(group.phones.filter(isPhoneReady))
      if (sender) ledger.send(group, sender)
      if (attemptCount++ % MESSAGES_PER_PHONE_FAULT === 0) startPhoneFault()
      await delay(clock, SEND_INTERVAL_MS)
    }
  }

  async function waitUntilSettled() {
    const deadline = clock.now() + SETTLE_TIMEOUT_MS
    for (;;) {
      const violations = await ledger.listViolations(groups)
      if (violations.length === 0 || clock.now() > deadline) return violations
      onProgress(`${violations.length} deliveries or receipts outstanding`)
      await delay(clock, SETTLE_POLL_INTERVAL_MS)
    }
  }

  const startTime = clock.now()
  const roundCount = Math.max(Object.keys(serverFaults).length, Math.ceil(messageCount / MESSAGES_PER_SERVER_FAULT))
  for (let round = 0; round < roundCount; round++) {
    const acceptedCount = Math.round((messageCount * (round + 1)) / roundCount)
    await Promise.all([injectFault(serverFaults, round), sendUntil(acceptedCount)])
    onProgress(`${acceptedCount} messages accepted`)
  }
  await Promise.all(activePhoneFaults.values())
  const recoveryStartTime = clock.now()

  let violations = await waitUntilSettled()
  const endTime = clock.now()
  if (violations.length === 0) {
    for (const phone of phones) await phone.restart()
    violations = await ledger.listViolations(groups)
  }

  return {
    acceptedCount: ledger.countOutcomes('accepted'),
    rejectedCount: ledger.countOutcomes('rejected'),
    interruptedCount: ledger.countOutcomes('interrupted'),
    faultCounts,
    durationMs: endTime - startTime,
    recoveryMs: endTime - recoveryStartTime,
    violations
  }
}

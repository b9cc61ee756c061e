import fc from 'fast-check'

import { readHolding } from '../../dev/bench/delivery/appRun'
import { auditHoldings } from '../../dev/bench/delivery/audit'
import { getFrameType } from '../../dev/bench/delivery/frameTypes'
import { createWorld } from '../../dev/world'
import { IDLE_SUMMARY_INTERVAL } from '../../src/delivery/radio/sync/timing'
import { sendText } from '../../src/store/outbox'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/tools/durations'

const SEED = 1
const RUN_COUNT = 6
const TRACKER_COUNT = 3
const PHONE_COUNT = TRACKER_COUNT + 1
const CONVERGENCE_MS = HOUR_MS
const OBSERVATION_MS = 2 * HOUR_MS

const phoneIndex = fc.nat(PHONE_COUNT - 1)
const trackerIndex = fc.nat(TRACKER_COUNT - 1)

const buildStep = (type, fields, weight = 1) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), pauseSeconds: fc.constantFrom(0, 1, 3, 10, 40, 200), ...fields })
})

// Messages are reordered when a later one takes the other route, or passes one that is lost or held by a tracker.
const stepArbitrary = fc.oneof(
  buildStep('send', { index: phoneIndex }, 5),
  buildStep('setLink', { index: trackerIndex, loss: fc.constantFrom(null, null, 0, 0.35, 0.65) }, 3),
  buildStep('setInternet', { index: phoneIndex, mode: fc.constantFrom('online', 'offline', 'unresponsive') }, 2),
  buildStep('setBluetooth', { index: trackerIndex, isInRange: fc.boolean() }),
  buildStep('rebootTracker', { index: trackerIndex }),
  buildStep('kill', { index: phoneIndex }),
  buildStep('restart', { index: phoneIndex })
)

const dayArbitrary = fc.record({
  seed: fc.nat(),
  firmwareVersion: fc.constantFrom('2.7.15', '2.7.26', '2.8.4'),
  steps: fc.array(stepArbitrary, { minLength: 40, maxLength: 60 })
})

/** Returns the bodies of the messages that were sent. */
async function runSteps({ clock, mesh, phones }, groupId, steps) {
  const bodies = []
  const actions = {
    async send(phone) {
      if (!phone.isRunning()) await phone.restart()
      bodies.push(`Message ${bodies.length}`)
      await phone.dispatch(sendText(groupId, bodies.at(-1)))
    },
    setLink: (phone, { index, loss }) => mesh.setLink(phone.tracker, phones[(index + 1) % TRACKER_COUNT].tracker, loss),
    setInternet: (phone, { mode }) => phone.platform.network.setMode(mode),
    setBluetooth: (phone, { isInRange }) => phone.platform.ble.setInRange(phone.tracker, isInRange),
    rebootTracker: (phone) => phone.tracker.reboot(),
    kill: (phone) => phone.kill(),
    restart: (phone) => phone.restart()
  }
  for (const step of steps) {
    await actions[step.type](phones[step.index], step)
    await clock.advance(step.pauseSeconds * SECOND_MS)
  }
  return bodies
}

/** Leaves one path through the group: phone 0 and 1, and 1 and 2, by a lossy radio link; 2 and 3 by internet. */
async function connectAsChain({ mesh, phones }) {
  const [first, second, third] = mesh.trackers
  mesh.setLink(first, second, 0.1)
  mesh.setLink(second, third, 0.1)
  mesh.setLink(first, third, null)
  for (const [index, phone] of phones.entries()) {
    phone.setInternet(index >= TRACKER_COUNT - 1)
    if (phone.tracker) phone.platform.ble.setInRange(phone.tracker, true)
    if (!phone.isRunning()) await phone.restart()
  }
}

async function runDay({ seed, firmwareVersion, steps }) {
  const world = createWorld({ seed })
  const { clock, mesh, phones } = world
  for (let index = 0; index < PHONE_COUNT; index++) {
    await world.addPhone({ name: `Member ${index}`, tracker: index < TRACKER_COUNT && { firmwareVersion } })
  }
  const groupId = await world.createGroup('Alta Via 1', phones)
  await clock.advance(MINUTE_MS)
  for (const phone of phones) {
    phone.setInternet(false)
    phone.platform.appState.setActive(false)
  }

  const bodies = await runSteps(world, groupId, steps)
  await connectAsChain(world)
  await clock.advance(CONVERGENCE_MS)
  const holdings = await Promise.all(phones.map((phone) => readHolding(phone, groupId)))
  const transmissionCount = mesh.transmissions.length
  await clock.advance(OBSERVATION_MS)
  world.stop()

  const isFromApp = ({ port }) => port === 'text' || port === 'private'
  return { bodies, holdings, idleTransmissions: mesh.transmissions.slice(transmissionCount).filter(isFromApp) }
}

describe.each(fc.sample(dayArbitrary, { seed: SEED, numRuns: RUN_COUNT }))(
  'after random loss, reordering, partitions and restarts (day %#)',
  (day) => {
    let result
    beforeAll(async () => {
      result = await runDay(day)
    })

    test('every phone has every message once', () => {
      for (const { messages } of result.holdings) {
        expect(messages.map(({ body }) => body).sort()).toEqual(result.bodies.toSorted())
      }
    })

    test('no message is notified twice', () => {
      expect(auditHoldings(result.holdings).duplicateCount).toBe(0)
    })

    test('no receipt precedes the storage of its message', () => {
      expect(auditHoldings(result.holdings).falseReceiptCount).toBe(0)
    })

    test("every author has every member's receipt", () => {
      const ownMessages = result.holdings.flatMap(({ messages }) => messages.filter(({ isOwn }) => isOwn))
      expect(ownMessages.filter(({ receipts }) => receipts.length < PHONE_COUNT - 1)).toEqual([])
    })

    test('the radio falls silent apart from periodic summaries', () => {
      const maxSummaryCount = TRACKER_COUNT * Math.ceil(OBSERVATION_MS / IDLE_SUMMARY_INTERVAL.minMs)
      expect(result.idleTransmissions.map(getFrameType).filter((type) => type !== 'summary')).toEqual([])
      expect(result.idleTransmissions.length).toBeLessThanOrEqual(maxSummaryCount)
    })
  }
)

import { sendText } from '../../src/store/outbox'
import { setDisplayName } from '../../src/store/profile'
import { cancelSos, selectIncomingSosAlerts, startSos } from '../../src/store/sos'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/tools/durations'
import { createGroupWorld, OFFLINE, ONLINE, RADIO_ONLY, readLastReach } from '../support/groups'
import { silenceStorageWarnings } from './support'

silenceStorageWarnings()

async function createPair(annaOptions, brunoOptions = annaOptions) {
  const groupWorld = await createGroupWorld([annaOptions, brunoOptions])
  const [anna, bruno] = groupWorld.phones

  /** Dispatches `action`, which rejects when the disk is full, and lets its message travel. */
  async function runAndSettle(phone, action) {
    await Promise.allSettled([phone.dispatch(action)])
    await groupWorld.clock.advance(45 * SECOND_MS)
  }
  return { ...groupWorld, anna, bruno, runAndSettle, countAlerts: () => bruno.select(selectIncomingSosAlerts).length }
}

describe.each([
  ['internet', ONLINE],
  ['radio', RADIO_ONLY]
])('by %s', (_, options) => {
  it('a receiver with a full disk raises the alarm, and gives no receipt', async () => {
    const { anna, bruno, groupId, runAndSettle } = await createPair(options)
    bruno.platform.disk.isFull = true

    await runAndSettle(anna, startSos(groupId))

    expect(bruno.platform.notifications.history).toMatchObject([{ channel: 'sos' }])
    expect(await readLastReach(anna, groupId)).toBe('0/1')
  })

  it('a receiver with a full disk sees the cancel', async () => {
    const { anna, bruno, groupId, runAndSettle, countAlerts } = await createPair(options)
    await runAndSettle(anna, startSos(groupId))
    bruno.platform.disk.isFull = true

    await runAndSettle(anna, cancelSos())

    expect(countAlerts()).toBe(0)
  })

  it.each([true, false])('a new SOS after an unsaved one and a restart is active (disk full: %s)', async (isFull) => {
    const { anna, groupId, runAndSettle, countAlerts } = await createPair(options)
    anna.platform.disk.isFull = true
    await runAndSettle(anna, startSos(groupId))
    await runAndSettle(anna, cancelSos())
    anna.kill()
    anna.platform.disk.isFull = isFull
    await anna.restart()

    await runAndSettle(anna, startSos(groupId))

    expect(countAlerts()).toBe(1)
  })
})

it('a text after an unsaved SOS and a restart does not take over its receipt', async () => {
  const { clock, mesh, anna, bruno, groupId, runAndSettle } = await createPair(RADIO_ONLY)
  anna.platform.disk.isFull = true
  await runAndSettle(anna, startSos(groupId))
  anna.kill()
  anna.platform.disk.isFull = false
  await anna.restart()
  mesh.setInRange(bruno.tracker, false)
  await runAndSettle(anna, sendText(groupId, 'New text'))

  mesh.setLossRule(({ port }) => port === 'text')
  mesh.setInRange(bruno.tracker, true)
  await clock.advance(15 * MINUTE_MS)

  expect(await bruno.readBodies(groupId)).toContain('New text')
})

it('a stored alert that cannot be updated does not block the unsaved repeats', async () => {
  const { clock, anna, groupId, runAndSettle, countAlerts } = await createPair(RADIO_ONLY)
  anna.platform.ble.setInRange(anna.tracker, false)
  await runAndSettle(anna, startSos(groupId))
  anna.platform.disk.isFull = true

  anna.platform.ble.setInRange(anna.tracker, true)
  await clock.advance(3 * MINUTE_MS)

  expect(countAlerts()).toBe(1)
})

it('an unsaved cancel composed offline is sent when the internet returns', async () => {
  const { clock, anna, groupId, runAndSettle, countAlerts } = await createPair(ONLINE)
  await runAndSettle(anna, startSos(groupId))
  anna.platform.disk.isFull = true
  anna.setInternet(false)
  await runAndSettle(anna, cancelSos())

  anna.setInternet(true)
  await clock.advance(MINUTE_MS)

  expect(countAlerts()).toBe(0)
})

it('what was queued before the disk filled is uploaded, once', async () => {
  const { clock, server, anna, bruno, groupId } = await createPair(OFFLINE, ONLINE)
  await anna.dispatch(setDisplayName('Annina'))
  await anna.dispatch(sendText(groupId, 'Stored'))
  await clock.advance(SECOND_MS)
  const countEnvelopes = () => server.listEvents(groupId).filter(({ type }) => type === 'message').length
  const countBefore = countEnvelopes()
  anna.platform.disk.isFull = true

  anna.setInternet(true)
  await clock.advance(HOUR_MS)

  expect(await bruno.readBodies(groupId)).toEqual(['Stored'])
  expect(countEnvelopes() - countBefore).toBe(2)
})

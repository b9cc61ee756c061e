import { deleteAllData } from '../../src/store/app'
import { createGroup, leaveGroup } from '../../src/store/groups'
import { sendText } from '../../src/store/outbox'
import { cancelSos, selectIncomingSosAlerts, selectNextSosTime, selectSosSession, startSos } from '../../src/store/sos'
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/tools/durations'
import { createSosGroup, getArrivalGaps } from '../support/sos'

const SADDLE = { lat: 46.6, lon: 12.1 }

describe('repeats', () => {
  it('slow to 5 minutes after 10 repeats', async () => {
    const { anna, bruno, clock, raiseSos, readKind } = await createSosGroup()

    await raiseSos(anna)
    await clock.advance(20 * MINUTE_MS)

    expect(getArrivalGaps(await readKind(bruno, 'sos'))).toEqual([...Array(10).fill(60), 300, 300])
  })

  it('carry the current position', async () => {
    const { anna, bruno, clock, getAlert, raiseSos } = await createSosGroup()
    await raiseSos(anna)

    anna.platform.location.setPosition(SADDLE)
    await clock.advance(MINUTE_MS)

    expect(getAlert(bruno, anna).position).toMatchObject(SADDLE)
  })

  it('keep the GPS on until the cancel', async () => {
    const { anna, raiseSos } = await createSosGroup()
    await raiseSos(anna)
    expect(anna.platform.location.getWatchModes()).toEqual(['sos'])

    await anna.dispatch(cancelSos())

    expect(anna.platform.location.getWatchModes()).toEqual([])
  })

  it('continue on a full disk', async () => {
    const { anna, bruno, clock, raiseSos, readKind } = await createSosGroup()
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {})
    await raiseSos(anna)

    anna.platform.disk.isFull = true
    await clock.advance(2 * MINUTE_MS)

    expect(getArrivalGaps(await readKind(bruno, 'sos'))).toEqual([60, 60])
    warnSpy.mockRestore()
  })
})

it('runs one SOS at a time, in one group', async () => {
  const { anna, groupId, raiseSos } = await createSosGroup()
  const otherGroupId = await anna.dispatch(createGroup('Via Francigena'))
  await raiseSos(anna)

  await anna.dispatch(startSos(otherGroupId))

  expect(anna.select(selectSosSession)).toMatchObject({ groupId, alertCount: 1 })
  expect(await anna.readMessages(otherGroupId)).toEqual([])
})

describe('a restart', () => {
  it('keeps the session and its schedule', async () => {
    const { anna, bruno, clock, raiseSos, readKind } = await createSosGroup()
    await raiseSos(anna)
    await clock.advance(80 * SECOND_MS)

    await anna.restart()
    await clock.advance(2 * MINUTE_MS)

    const alerts = await readKind(bruno, 'sos')
    expect(getArrivalGaps(alerts)).toEqual([60, 60, 60])
    expect(new Set(alerts.map(({ sosCounter }) => sosCounter)).size).toBe(1)
  })

  it('sends an overdue repeat at once, and another with the first new fix', async () => {
    const { anna, bruno, clock, raiseSos, readKind } = await createSosGroup()
    await raiseSos(anna)
    anna.kill()
    await clock.advance(HOUR_MS)
    anna.platform.location.setPosition(SADDLE)
    anna.platform.location.setFixDelay(10 * SECOND_MS)

    await anna.restart()
    await clock.advance(30 * SECOND_MS)

    const alerts = await readKind(bruno, 'sos')
    expect(alerts.map(({ position }) => position.lat)).toEqual([46.54321, 46.54321, SADDLE.lat])
  })

  it.each([1, 2, 3, 4])(
    'before write %i of the first alert keeps the session and the alert together',
    async (writeNumber) => {
      const { anna, bruno, clock, groupId } = await createSosGroup()
      let writeCount = 0
      anna.platform.disk.onWrite = () => ++writeCount === writeNumber && anna.kill()
      anna.dispatch(startSos(groupId)).catch(() => {})
      await clock.runUntil(() => !anna.isRunning(), MINUTE_MS)

      await anna.restart()
      await clock.advance(5 * SECOND_MS)

      expect(bruno.select(selectIncomingSosAlerts)).toHaveLength(anna.select(selectSosSession) ? 1 : 0)
    }
  )

  it('does not revive a cancelled SOS', async () => {
    const { anna, bruno, clock, raiseSos, readKind } = await createSosGroup()
    await raiseSos(anna)
    await anna.dispatch(cancelSos())

    await anna.restart()
    await clock.advance(HOUR_MS)

    expect(await readKind(bruno, 'sos')).toHaveLength(1)
    expect(bruno.select(selectIncomingSosAlerts)).toEqual([])
  })
})

describe('with no fix', () => {
  async function startWithoutFix() {
    const group = await createSosGroup()
    group.anna.platform.location.setPosition(null)
    await group.anna.dispatch(startSos(group.groupId))
    await group.clock.advance(SECOND_MS)
    return group
  }

  it('the first alert leaves at once', async () => {
    const { bruno } = await startWithoutFix()

    expect(bruno.select(selectIncomingSosAlerts)).toMatchObject([{ position: null }])
  })

  it('the repeats keep their interval', async () => {
    const { bruno, clock, readKind } = await startWithoutFix()

    await clock.advance(2 * MINUTE_MS)

    expect(getArrivalGaps(await readKind(bruno, 'sos'))).toEqual([60, 60])
  })

  it('the first fix is sent without waiting for the next repeat', async () => {
    const { anna, bruno, clock } = await startWithoutFix()

    anna.platform.location.setPosition(SADDLE)
    await clock.advance(SECOND_MS)

    expect(bruno.select(selectIncomingSosAlerts)).toMatchObject([{ position: SADDLE, alertCount: 2 }])
  })
})

describe('with no route', () => {
  async function startOffline(durationMs) {
    const group = await createSosGroup()
    group.anna.setInternet(false)
    await group.raiseSos(group.anna)
    await group.clock.advance(durationMs)
    return group
  }

  it('nothing counts as sent or reached', async () => {
    const { anna, getAlert } = await startOffline(HOUR_MS)

    expect(getAlert(anna, anna)).toMatchObject({ sentCount: 0, routes: [], message: { receipts: [] } })
  })

  it('only the newest alert leaves when a route appears after an hour', async () => {
    const { anna, bruno, clock, getAlert, readKind } = await startOffline(HOUR_MS)

    anna.setInternet(true)
    await clock.advance(10 * SECOND_MS)

    expect(await readKind(bruno, 'sos')).toMatchObject([{ counter: getAlert(anna, anna).counter }])
    expect(getAlert(anna, anna).sentCount).toBe(1)
  })

  it('no alert fails after 24 hours', async () => {
    const { anna, clock, readKind } = await startOffline(MINUTE_MS)
    anna.kill()
    await clock.advance(2 * DAY_MS)

    await anna.restart()
    await clock.advance(MINUTE_MS)

    expect([...new Set((await readKind(anna, 'sos')).map(({ state }) => state))]).toEqual(['queued'])
  })
})

describe.each([
  ['forward', HOUR_MS],
  ['back', -HOUR_MS],
  ['back by less than the interval', -10 * SECOND_MS]
])('with the clock set %s', (_, offsetMs) => {
  async function changeClock() {
    const group = await createSosGroup()
    await group.raiseSos(group.anna)
    await group.clock.advance(20 * SECOND_MS)
    group.anna.setClockOffset(offsetMs)
    return group
  }

  it('no repeat is late, and the interval returns to 60 seconds', async () => {
    const { bruno, clock, readKind } = await changeClock()

    await clock.advance(4 * MINUTE_MS)

    const gaps = getArrivalGaps(await readKind(bruno, 'sos'))
    expect(Math.max(...gaps)).toBe(60)
    // The change can cause an early repeat, and another one with the first fix on the new clock.
    expect([...new Set(gaps.slice(2))]).toEqual([60])
  })

  it('the next repeat after a restart is at most one interval away', async () => {
    const { anna, clock } = await changeClock()

    await anna.restart()
    await clock.advance(SECOND_MS)

    const remainingMs = anna.select(selectNextSosTime) - anna.platform.clock.now()
    expect(remainingMs).toBeGreaterThan(0)
    expect(remainingMs).toBeLessThanOrEqual(MINUTE_MS)
  })
})

it('an overdue repeat leaves on a socket frame when the timers have stalled', async () => {
  const { anna, bruno, clock, groupId, raiseSos, readKind } = await createSosGroup()
  await raiseSos(anna)
  // During deep sleep the clock advances and the timers do not.
  anna.setClockOffset(MINUTE_MS)

  await bruno.dispatch(sendText(groupId, 'Where are you?'))
  await clock.advance(SECOND_MS)

  expect(await readKind(bruno, 'sos')).toHaveLength(2)
})

describe.each([
  ['leaving the group', leaveGroup],
  ['deleting all data', deleteAllData]
])('%s during an SOS', (_, createAction) => {
  it('cancels it for the others', async () => {
    const { anna, bruno, clock, groupId, raiseSos, readKind } = await createSosGroup()
    await raiseSos(anna)

    const result = await clock.runUntil(anna.dispatch(createAction(groupId)))
    await clock.advance(HOUR_MS)

    expect(result).toEqual({ isGroupInformed: true })
    expect(bruno.select(selectIncomingSosAlerts)).toEqual([])
    expect(await readKind(bruno, 'sos')).toHaveLength(1)
  })

  it('stops the session and the GPS', async () => {
    const { anna, clock, groupId, raiseSos } = await createSosGroup()
    await raiseSos(anna)

    await clock.runUntil(anna.dispatch(createAction(groupId)))

    expect(anna.select(selectSosSession)).toBeNull()
    expect(anna.platform.location.getWatchModes()).toEqual([])
  })

  it('reports that the group will not know when there is no route', async () => {
    const { anna, bruno, clock, groupId, raiseSos } = await createSosGroup()
    await raiseSos(anna)
    anna.setInternet(false)

    const result = await clock.runUntil(anna.dispatch(createAction(groupId)))

    expect(result).toEqual({ isGroupInformed: false })
    expect(bruno.select(selectIncomingSosAlerts)).toHaveLength(1)
  })
})

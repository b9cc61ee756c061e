import { groupMuted, leaveGroup, MUTED_FOREVER } from '../../src/store/groups'
import { sendQuickMessage } from '../../src/store/outbox'
import { cancelSos, isSosSilent, selectIncomingSosAlerts, sosAlertHidden } from '../../src/store/sos'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/tools/durations'
import { createSosGroup } from '../support/sos'

const THREE_PHONES = { anna: {}, bruno: {}, carla: {} }

const countAlarms = (phone) => phone.platform.notifications.history.filter(({ channel }) => channel === 'sos').length

it('all repeats of an SOS make one alert and one alarm, also in a muted group', async () => {
  const { anna, bruno, clock, groupId, raiseSos } = await createSosGroup()
  bruno.dispatch(groupMuted({ groupId, mutedUntil: MUTED_FOREVER }))

  await raiseSos(anna)
  await clock.advance(3 * MINUTE_MS)

  expect(bruno.select(selectIncomingSosAlerts)).toMatchObject([{ alertCount: 4 }])
  expect(countAlarms(bruno)).toBe(1)
})

it('an incoming SOS survives a restart with no route', async () => {
  const { anna, bruno, clock, raiseSos } = await createSosGroup()
  await raiseSos(anna)
  bruno.setInternet(false)

  await bruno.restart()
  await clock.advance(SECOND_MS)

  expect(bruno.select(selectIncomingSosAlerts)).toHaveLength(1)
})

it('a member who joins during an SOS sees it', async () => {
  const { anna, clock, groupId, raiseSos, world } = await createSosGroup()
  await raiseSos(anna)
  const carla = await world.addPhone({ name: 'Carla' })

  await world.invite(groupId, anna, carla)
  await clock.advance(SECOND_MS)

  expect(carla.select(selectIncomingSosAlerts)).toHaveLength(1)
})

it('a phone that fetches an SOS together with its cancel raises no alarm', async () => {
  const { anna, bruno, clock, raiseSos } = await createSosGroup()
  bruno.setInternet(false)
  await raiseSos(anna)
  await clock.advance(3 * MINUTE_MS)
  await anna.dispatch(cancelSos())
  await clock.advance(MINUTE_MS)

  bruno.setInternet(true)
  await clock.advance(MINUTE_MS)

  expect(countAlarms(bruno)).toBe(0)
})

it('leaving the group removes its alerts', async () => {
  const { anna, bruno, clock, groupId, raiseSos } = await createSosGroup()
  await raiseSos(anna)

  await clock.runUntil(bruno.dispatch(leaveGroup(groupId)))

  expect(bruno.select(selectIncomingSosAlerts)).toEqual([])
})

describe('two senders at once', () => {
  it('make two alerts, and each sees the other', async () => {
    const { anna, bruno, carla, getMemberId, raiseSos } = await createSosGroup(THREE_PHONES)

    await raiseSos(anna)
    await raiseSos(bruno)

    const getAuthorIds = (phone) => phone.select(selectIncomingSosAlerts).map(({ memberId }) => memberId)
    expect(getAuthorIds(carla)).toEqual([getMemberId(bruno), getMemberId(anna)])
    expect(getAuthorIds(anna)).toEqual([getMemberId(bruno)])
  })

  it('are cancelled separately', async () => {
    const { anna, bruno, carla, clock, getMemberId, raiseSos } = await createSosGroup(THREE_PHONES)
    await raiseSos(anna)
    await raiseSos(bruno)

    await anna.dispatch(cancelSos())
    await clock.advance(MINUTE_MS)

    expect(carla.select(selectIncomingSosAlerts)).toMatchObject([{ memberId: getMemberId(bruno), alertCount: 2 }])
  })
})

describe('a cancel', () => {
  it('is final when a repeat arrives after it', async () => {
    const { anna, bruno, clock, groupId, raiseSos } = await createSosGroup()
    await raiseSos(anna)
    anna.setInternet(false)
    await clock.advance(MINUTE_MS)
    await anna.dispatch(cancelSos())

    // The newest SOS message is uploaded first.
    anna.setInternet(true)
    await clock.advance(MINUTE_MS)

    expect((await bruno.readMessages(groupId)).map(({ kind }) => kind)).toEqual(['sos', 'sos_cancel', 'sos'])
    expect(bruno.select(selectIncomingSosAlerts)).toEqual([])
    expect(countAlarms(bruno)).toBe(1)
  })

  it('does not apply to the same member’s next SOS', async () => {
    const { anna, bruno, raiseSos } = await createSosGroup()
    await raiseSos(anna)
    await anna.dispatch(cancelSos())

    await raiseSos(anna)

    expect(bruno.select(selectIncomingSosAlerts)).toMatchObject([{ alertCount: 1 }])
    expect(countAlarms(bruno)).toBe(2)
  })

  it('shows whom it has reached', async () => {
    const { anna, bruno, carla, clock, getAlert, getMemberId, raiseSos } = await createSosGroup(THREE_PHONES)
    await raiseSos(anna)
    carla.setInternet(false)

    await anna.dispatch(cancelSos())
    await clock.advance(10 * SECOND_MS)

    expect(getAlert(anna, anna).cancel.receipts).toMatchObject([{ memberId: getMemberId(bruno) }])
  })
})

describe('when the repeats stop arriving', () => {
  async function loseContact() {
    const group = await createSosGroup()
    await group.raiseSos(group.anna)
    group.anna.setInternet(false)
    await group.clock.advance(HOUR_MS)
    return group
  }

  it('the SOS stays active and is silent', async () => {
    const { bruno, clock } = await loseContact()

    const [alert] = bruno.select(selectIncomingSosAlerts)

    expect(isSosSilent(alert, clock.now())).toBe(true)
  })

  it('a hidden alert stays hidden after a restart', async () => {
    const { anna, bruno, clock, getAlert } = await loseContact()
    bruno.dispatch(sosAlertHidden(getAlert(bruno, anna)))
    await clock.advance(10 * SECOND_MS)

    await bruno.restart()
    await clock.advance(SECOND_MS)

    expect(bruno.select(selectIncomingSosAlerts)).toMatchObject([{ isHidden: true }])
  })

  it('a hidden alert returns with the next repeat', async () => {
    const { anna, bruno, clock, getAlert } = await loseContact()
    bruno.dispatch(sosAlertHidden(getAlert(bruno, anna)))

    anna.setInternet(true)
    await clock.advance(10 * SECOND_MS)

    expect(bruno.select(selectIncomingSosAlerts)).toMatchObject([{ isHidden: false }])
  })
})

it.each([
  ['slow', -HOUR_MS],
  ['fast', HOUR_MS]
])('an SOS from a phone whose clock is an hour %s is not silent while it repeats', async (_, offsetMs) => {
  const { anna, bruno, clock, getAlert, raiseSos } = await createSosGroup()
  anna.setClockOffset(offsetMs)

  await raiseSos(anna)
  await clock.advance(5 * MINUTE_MS)

  const alert = getAlert(bruno, anna)
  expect(isSosSilent(alert, clock.now())).toBe(false)
  expect(alert.position.at).toBeLessThanOrEqual(clock.now())
})

describe('the sender', () => {
  it('counts a member as reached by any of the repeats', async () => {
    const { anna, bruno, carla, clock, getAlert, getMemberId, raiseSos } = await createSosGroup(THREE_PHONES)
    carla.setInternet(false)
    await raiseSos(anna)
    await clock.advance(10 * SECOND_MS)
    bruno.setInternet(false)

    await clock.advance(2 * MINUTE_MS)

    expect(getAlert(anna, anna).message.receipts).toMatchObject([{ memberId: getMemberId(bruno) }])
  })

  it('sees who is on the way and who has called 112', async () => {
    const { anna, bruno, carla, clock, getAlert, getMemberId, groupId, raiseSos } = await createSosGroup(THREE_PHONES)
    await raiseSos(anna)

    await bruno.dispatch(sendQuickMessage(groupId, 'on_my_way'))
    await bruno.dispatch(sendQuickMessage(groupId, 'on_my_way'))
    await clock.advance(SECOND_MS)
    await carla.dispatch(sendQuickMessage(groupId, 'called_112'))
    await carla.dispatch(sendQuickMessage(groupId, 'ok'))
    await clock.advance(SECOND_MS)

    expect(getAlert(anna, anna).replies).toMatchObject([
      { senderId: getMemberId(bruno), quickKey: 'on_my_way' },
      { senderId: getMemberId(carla), quickKey: 'called_112' }
    ])
  })

  it.each([
    ['arrived before the SOS', true, 10 * SECOND_MS],
    ['was written long before the SOS and arrives after it', false, HOUR_MS]
  ])('does not take an "On my way" that %s for an answer', async (_, hasInternet, ageMs) => {
    const { anna, bruno, clock, getAlert, groupId, raiseSos, readKind } = await createSosGroup()
    bruno.setInternet(hasInternet)
    await bruno.dispatch(sendQuickMessage(groupId, 'on_my_way'))
    await clock.advance(ageMs)
    await raiseSos(anna)

    bruno.setInternet(true)
    await clock.advance(10 * SECOND_MS)

    expect(await readKind(anna, 'quick')).toHaveLength(1)
    expect(getAlert(anna, anna).replies).toEqual([])
  })
})

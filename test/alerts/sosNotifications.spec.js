import { createWorld } from '../../dev/world'
import { WATCHDOG_DELAY_MS } from '../../src/delivery/notifications/sosWatchdog'
import { deleteAllData, selectNavigationRequest } from '../../src/store/app'
import { groupMuted, leaveGroup, MUTED_FOREVER, selectGroup } from '../../src/store/groups'
import { openChat } from '../../src/store/messages'
import { cancelSos, startSos } from '../../src/store/sos'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/tools/durations'

const ALARM_TITLE = 'SOS: Anna needs help'
const CANCEL_TITLE = 'Anna cancelled the SOS'
const STOPPED_TITLE = 'Your SOS has stopped'

let world, anna, bruno, groupId

const getTitles = (notifications) => notifications.map(({ title }) => title)
const listDisplayed = (phone) => getTitles(phone.platform.notifications.listDisplayed())
const listHistory = (phone) => getTitles(phone.platform.notifications.history)

async function dispatchOn(phone, action) {
  await world.clock.runUntil(Promise.resolve(phone.dispatch(action)))
  await world.clock.advance(SECOND_MS)
}

beforeEach(async () => {
  world = createWorld()
  anna = await world.addPhone({ name: 'Anna', os: 'ios' })
  bruno = await world.addPhone({ name: 'Bruno' })
  groupId = await world.createGroup('Alta Via 1', [anna, bruno])
})

describe('an incoming SOS', () => {
  it('raises a looping alarm on a locked phone', async () => {
    bruno.platform.appState.setActive(false)

    await dispatchOn(anna, startSos(groupId))

    expect(bruno.platform.notifications.listDisplayed()).toMatchObject([
      { channel: 'sos', title: ALARM_TITLE, isLooping: true }
    ])
  })

  it('raises an alarm that does not loop while its chat is visible', async () => {
    await dispatchOn(bruno, openChat(groupId))

    await dispatchOn(anna, startSos(groupId))

    expect(bruno.platform.notifications.listDisplayed()).toMatchObject([{ title: ALARM_TITLE, isLooping: false }])
  })

  it('vibrates three times', async () => {
    await dispatchOn(anna, startSos(groupId))

    expect(bruno.platform.haptics.vibrations).toEqual([[600, 300, 600, 300, 600]])
  })

  it('overrides the mute', async () => {
    bruno.dispatch(groupMuted({ groupId, mutedUntil: MUTED_FOREVER }))

    await dispatchOn(anna, startSos(groupId))

    expect(listDisplayed(bruno)).toEqual([ALARM_TITLE])
  })

  it('raises no alarm on its repeats', async () => {
    await dispatchOn(anna, startSos(groupId))

    await world.clock.advance(HOUR_MS)

    expect(listHistory(bruno)).toEqual([ALARM_TITLE])
  })

  it('raises no second alarm after a restart', async () => {
    await dispatchOn(anna, startSos(groupId))

    await bruno.restart()
    await world.clock.advance(5 * MINUTE_MS)

    expect(listHistory(bruno)).toEqual([ALARM_TITLE])
  })

  it("raises an alarm for the same member's next SOS", async () => {
    await dispatchOn(anna, startSos(groupId))
    await dispatchOn(anna, cancelSos())

    await dispatchOn(anna, startSos(groupId))

    expect(listHistory(bruno)).toEqual([ALARM_TITLE, CANCEL_TITLE, ALARM_TITLE])
  })

  it('raises one alarm for each of two senders', async () => {
    const carla = await world.addPhone({ name: 'Carla' })
    await world.invite(groupId, anna, carla)
    await world.clock.advance(MINUTE_MS)

    await dispatchOn(anna, startSos(groupId))
    await dispatchOn(carla, startSos(groupId))

    expect(listDisplayed(bruno)).toEqual([ALARM_TITLE, 'SOS: Carla needs help'])
  })

  it('raises no alarm when its cancel arrives in the same backlog', async () => {
    bruno.setInternet(false)
    await dispatchOn(anna, startSos(groupId))
    await dispatchOn(anna, cancelSos())

    bruno.setInternet(true)
    await world.clock.advance(MINUTE_MS)

    expect(listHistory(bruno)).toEqual([CANCEL_TITLE])
  })
})

describe('an SOS in the history of a new member', () => {
  async function addLateMember() {
    await world.clock.advance(20 * MINUTE_MS)
    anna.setInternet(false)
    await world.clock.advance(10 * MINUTE_MS)
    const carla = await world.addPhone({ name: 'Carla' })
    await world.invite(groupId, bruno, carla)
    await world.clock.advance(MINUTE_MS)
    return carla
  }

  it('raises the alarm while it is active', async () => {
    await dispatchOn(anna, startSos(groupId))

    expect(listHistory(await addLateMember())).toEqual([ALARM_TITLE])
  })

  it('is not notified once it is cancelled', async () => {
    await dispatchOn(anna, startSos(groupId))
    await dispatchOn(anna, cancelSos())

    expect(listHistory(await addLateMember())).toEqual([])
  })
})

describe('the alarm', () => {
  beforeEach(async () => {
    bruno.platform.appState.setActive(false)
    await dispatchOn(anna, startSos(groupId))
  })

  it("opens the sender's SOS on a tap", () => {
    bruno.platform.notifications.press(bruno.platform.notifications.listDisplayed()[0].id)

    expect(bruno.select(selectNavigationRequest)).toEqual({
      screen: 'SosIncoming',
      params: { groupId, memberId: anna.select(selectGroup, groupId).memberId }
    })
  })

  it('is replaced by the cancel, also in a muted group', async () => {
    bruno.dispatch(groupMuted({ groupId, mutedUntil: MUTED_FOREVER }))

    await dispatchOn(anna, cancelSos())

    expect(listDisplayed(bruno)).toEqual([CANCEL_TITLE])
  })

  it('is silenced when the user opens the app', async () => {
    bruno.platform.appState.setActive(true)
    await world.clock.advance(SECOND_MS)

    expect(listDisplayed(bruno)).toEqual([])
  })

  it('stays when the system restarts the hidden app', async () => {
    await bruno.restart()
    await world.clock.advance(MINUTE_MS)

    expect(listDisplayed(bruno)).toEqual([ALARM_TITLE])
  })

  it('is cleared when the user leaves the group', async () => {
    await dispatchOn(bruno, leaveGroup(groupId))

    expect(listDisplayed(bruno)).toEqual([])
  })
})

describe('the "SOS has stopped" warning', () => {
  beforeEach(async () => {
    await dispatchOn(anna, startSos(groupId))
    anna.platform.appState.setActive(false)
  })

  it('never shows while the repeats go out', async () => {
    await world.clock.advance(HOUR_MS)

    expect(listHistory(anna)).toEqual([])
  })

  it('never shows while the repeats go out without a fix or a route', async () => {
    anna.platform.location.setPosition(null)
    anna.setInternet(false)

    await world.clock.advance(HOUR_MS)

    expect(listHistory(anna)).toEqual([])
  })

  it('shows shortly after the repeat that a killed app misses', async () => {
    anna.kill()

    await world.clock.advance(MINUTE_MS + WATCHDOG_DELAY_MS)

    expect(listDisplayed(anna)).toEqual([STOPPED_TITLE])
  })

  it('is cleared when the user opens the app again', async () => {
    anna.kill()
    await world.clock.advance(HOUR_MS)

    anna.platform.appState.setActive(true)
    await anna.restart()
    await world.clock.advance(SECOND_MS)

    expect(listDisplayed(anna)).toEqual([])
  })

  it.each([
    ['the cancel', cancelSos],
    ['"delete all local data"', deleteAllData]
  ])('is withdrawn by %s', async (_, createAction) => {
    expect(anna.platform.notifications.listScheduled()).toHaveLength(1)

    await dispatchOn(anna, createAction())

    expect(anna.platform.notifications.listScheduled()).toEqual([])
  })
})

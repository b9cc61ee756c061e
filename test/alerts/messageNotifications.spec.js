import { createWorld } from '../../dev/world'
import { MAX_MESSAGE_NOTIFICATION_COUNT } from '../../src/delivery/notifications/tray'
import { deleteAllData, selectNavigationRequest } from '../../src/store/app'
import { groupMuted, leaveGroup, MUTED_FOREVER } from '../../src/store/groups'
import { openChat } from '../../src/store/messages'
import { sendQuickMessage, sendText } from '../../src/store/outbox'
import { setLanguage } from '../../src/store/profile'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/tools/durations'

let world, anna, bruno, groupId

const listBodies = (phone) => phone.platform.notifications.listDisplayed().map(({ body }) => body)

async function sendFromAnna(text, targetGroupId = groupId) {
  await anna.dispatch(sendText(targetGroupId, text))
  await world.clock.advance(SECOND_MS)
}

async function dispatchOnBruno(action) {
  await world.clock.runUntil(Promise.resolve(bruno.dispatch(action)))
  await world.clock.advance(SECOND_MS)
}

beforeEach(async () => {
  world = createWorld()
  anna = await world.addPhone({ name: 'Anna' })
  bruno = await world.addPhone({ name: 'Bruno' })
  groupId = await world.createGroup('Alta Via 1', [anna, bruno])
})

describe('an incoming message', () => {
  it('is notified with its group, sender and text', async () => {
    await sendFromAnna('At the hut')

    expect(bruno.platform.notifications.listDisplayed()).toMatchObject([
      { channel: 'messages', title: 'Alta Via 1', body: 'Anna: At the hut' }
    ])
  })

  it('is not notified to its sender', async () => {
    await sendFromAnna('At the hut')

    expect(anna.platform.notifications.history).toEqual([])
  })

  it("is notified in the reader's language when it is a quick message", async () => {
    await bruno.dispatch(setLanguage('de'))

    await anna.dispatch(sendQuickMessage(groupId, 'on_my_way'))
    await world.clock.advance(SECOND_MS)

    expect(listBodies(bruno)).toEqual([`Anna: ${bruno.runtime.i18n.t('messages:quick.on_my_way', { lng: 'de' })}`])
  })

  it('is notified once when it arrives by both routes', async () => {
    await world.addTracker(anna)
    await world.addTracker(bruno)

    await sendFromAnna('At the hut')
    await world.clock.advance(MINUTE_MS)

    expect((await bruno.readMessages(groupId))[0].routes).toHaveLength(2)
    expect(bruno.platform.notifications.history).toHaveLength(1)
  })

  it('is not notified again after a restart', async () => {
    await sendFromAnna('At the hut')

    await bruno.restart()
    await world.clock.advance(MINUTE_MS)

    expect(bruno.platform.notifications.history).toHaveLength(1)
  })

  it('is not notified while its chat is visible', async () => {
    await dispatchOnBruno(openChat(groupId))

    await sendFromAnna('At the hut')

    expect(bruno.platform.notifications.history).toEqual([])
  })

  it('is notified when the phone was locked with its chat open', async () => {
    await dispatchOnBruno(openChat(groupId))
    bruno.platform.appState.setActive(false)

    await sendFromAnna('At the hut')

    expect(listBodies(bruno)).toEqual(['Anna: At the hut'])
  })

  it('is not notified in a muted group', async () => {
    bruno.dispatch(groupMuted({ groupId, mutedUntil: MUTED_FOREVER }))

    await sendFromAnna('At the hut')

    expect(bruno.platform.notifications.history).toEqual([])
  })

  it('is notified once the mute has ended', async () => {
    bruno.dispatch(groupMuted({ groupId, mutedUntil: world.clock.now() + HOUR_MS }))
    await world.clock.advance(HOUR_MS)

    await sendFromAnna('At the hut')

    expect(listBodies(bruno)).toEqual(['Anna: At the hut'])
  })

  it('is not notified to a member who joins later', async () => {
    await sendFromAnna('At the hut')
    await world.clock.advance(HOUR_MS)
    const carla = await world.addPhone({ name: 'Carla' })

    await world.invite(groupId, anna, carla)
    await world.clock.advance(MINUTE_MS)

    expect(await carla.readBodies(groupId)).toEqual(['At the hut'])
    expect(carla.platform.notifications.history).toEqual([])
  })

  it('is still notified after the system has rejected an earlier notification', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {})
    jest.spyOn(bruno.platform.notifications, 'show').mockRejectedValueOnce(new Error('Binder failure'))
    await bruno.restart()

    await sendFromAnna('First')
    await sendFromAnna('Second')

    expect(listBodies(bruno)).toEqual(['Anna: Second'])
    warn.mockRestore()
  })
})

describe('a message notification', () => {
  beforeEach(() => sendFromAnna('At the hut'))

  it('opens its chat on a tap', () => {
    bruno.platform.notifications.press(bruno.platform.notifications.listDisplayed()[0].id)

    expect(bruno.select(selectNavigationRequest)).toEqual({ screen: 'Chat', params: { groupId } })
  })

  it('is cleared when its chat is read', async () => {
    await dispatchOnBruno(openChat(groupId))

    expect(listBodies(bruno)).toEqual([])
  })

  it('is cleared when its chat is read after a restart', async () => {
    await bruno.restart()

    await dispatchOnBruno(openChat(groupId))

    expect(listBodies(bruno)).toEqual([])
  })

  it('stays when another chat is read', async () => {
    const otherGroupId = await world.createGroup('Via Francigena', [anna, bruno])
    await sendFromAnna('In Siena', otherGroupId)

    await dispatchOnBruno(openChat(otherGroupId))

    expect(listBodies(bruno)).toEqual(['Anna: At the hut'])
  })

  it('is cleared when the user leaves the group', async () => {
    await dispatchOnBruno(leaveGroup(groupId))

    expect(listBodies(bruno)).toEqual([])
  })

  it('is cleared by "delete all local data"', async () => {
    await dispatchOnBruno(deleteAllData())

    expect(listBodies(bruno)).toEqual([])
  })

  it('gives way to newer ones, so that the tray keeps room for an SOS', async () => {
    for (let index = 1; index <= MAX_MESSAGE_NOTIFICATION_COUNT; index += 1) await sendFromAnna(`Text ${index}`)

    expect(listBodies(bruno)).toHaveLength(MAX_MESSAGE_NOTIFICATION_COUNT)
    expect(listBodies(bruno)[0]).toBe('Anna: Text 1')
  })
})

it('renames the notification channels when the language changes', async () => {
  await dispatchOnBruno(setLanguage('it'))

  expect(bruno.platform.notifications.channelNames).toEqual({ sos: 'Allarmi SOS', messages: 'Messaggi' })
})

describe('with a socket that has silently died', () => {
  // Long enough for one unanswered ping and a reconnection, and shorter than the idle ping interval.
  const RECOVERY_MS = 15 * SECOND_MS

  beforeEach(async () => {
    bruno.platform.network.halfOpenSockets()
    await sendFromAnna('At the hut')
  })

  it('fetches the log after a push event', async () => {
    bruno.platform.pushGateway.injectEvent()
    await world.clock.advance(RECOVERY_MS)

    expect(listBodies(bruno)).toEqual(['Anna: At the hut'])
  })

  it('has not fetched it by then without one', async () => {
    await world.clock.advance(RECOVERY_MS)

    expect(listBodies(bruno)).toEqual([])
  })
})

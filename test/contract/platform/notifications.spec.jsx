import { createRealClock } from '../../../dev/fakes/clock'
import { createFakeNotifications } from '../../../dev/fakes/notifications'
import { MINUTE_MS } from '../../../src/tools/durations'
import { loadOnSystem } from './loadOnSystem'

const NOTIFEE_EVENT = 'app.notifee.notification-event'
const PRESS_EVENT_TYPE = 1
const TARGET = { screen: 'Chat', params: { groupId: 'group' } }

const createNotification = (id, changes) => ({
  id,
  channel: 'messages',
  title: 'Alta Via 1',
  body: 'Anna: At the hut',
  target: TARGET,
  ...changes
})

/** The adapter on notifee's real JavaScript, whose validators reject any wrong option. */
function createAdapter(os) {
  const displayed = new Map()
  const timeoutIds = new Map()
  const system = { displayed, sosChannel: { importance: 4, soundURI: 'sos_alarm', bypassDnd: true }, iosSound: 1 }

  const display = async (notification) => displayed.set(notification.id, { notification, date: String(Date.now()) })
  async function cancel(id) {
    clearTimeout(timeoutIds.get(id))
    displayed.delete(id)
  }

  const { DeviceEventEmitter } = loadOnSystem(os, {
    CordataBackground: os === 'android' ? { createAlarmChannel: async () => {} } : undefined,
    NotifeeApiModule: {
      ANDROID_API_LEVEL: 36,
      createChannel: async (channel) => (system.messageChannel = channel),
      displayNotification: display,
      async createTriggerNotification(notification, { timestamp }) {
        clearTimeout(timeoutIds.get(notification.id))
        timeoutIds.set(notification.id, setTimeout(display, timestamp - Date.now(), notification))
      },
      cancelNotification: cancel,
      cancelAllNotificationsWithIds: (ids) => Promise.all(ids.map(cancel)),
      cancelAllNotifications: () => Promise.all([...displayed.keys(), ...timeoutIds.keys()].map(cancel)),
      getDisplayedNotifications: async () => [...displayed].map(([id, entry]) => ({ id, ...entry })).reverse(),
      getChannel: async () => system.sosChannel,
      getNotificationSettings: async () => ({ ios: { sound: system.iosSound } })
    }
  })

  return {
    ...require('../../../src/platform/notifications').createNotifications(),
    system,
    press: (id) => DeviceEventEmitter.emit(NOTIFEE_EVENT, { type: PRESS_EVENT_TYPE, detail: displayed.get(id) }),
    setSosSettings({ isAudible }) {
      system.sosChannel.importance = isAudible ? 4 : 2
      system.iosSound = Number(isAudible)
    }
  }
}

describe.each([
  ['adapter on Android', () => createAdapter('android')],
  ['adapter on iOS', () => createAdapter('ios')],
  ['fake', () => createFakeNotifications({ clock: createRealClock() })]
])('the notifications %s', (_, createNotifications) => {
  let notifications

  beforeEach(async () => {
    notifications = createNotifications()
    await notifications.setChannelNames({ sos: 'SOS alarms', messages: 'Messages' })
  })

  it('lists the notifications of both channels, oldest first', async () => {
    await notifications.show(createNotification('first'))
    jest.advanceTimersByTime(MINUTE_MS)
    await notifications.show(createNotification('second', { channel: 'sos', isLooping: true }))

    expect(await notifications.getDisplayedIds()).toEqual(['first', 'second'])
  })

  it('cancels one notification', async () => {
    await notifications.show(createNotification('first'))
    await notifications.show(createNotification('second'))

    await notifications.cancel('first')

    expect(await notifications.getDisplayedIds()).toEqual(['second'])
  })

  it('shows a rescheduled notification at its later time only', async () => {
    await notifications.schedule(createNotification('later'), Date.now() + MINUTE_MS)
    await notifications.schedule(createNotification('later'), Date.now() + 2 * MINUTE_MS)

    jest.advanceTimersByTime(MINUTE_MS)
    expect(await notifications.getDisplayedIds()).toEqual([])
    jest.advanceTimersByTime(MINUTE_MS)
    expect(await notifications.getDisplayedIds()).toEqual(['later'])
  })

  it('cancels displayed and scheduled notifications together', async () => {
    await notifications.show(createNotification('now'))
    await notifications.schedule(createNotification('later'), Date.now() + MINUTE_MS)

    await notifications.cancelAll()
    jest.advanceTimersByTime(MINUTE_MS)

    expect(await notifications.getDisplayedIds()).toEqual([])
  })

  it('reports the target of a pressed notification', async () => {
    const onPress = jest.fn()
    notifications.onPress(onPress)
    await notifications.show(createNotification('first'))

    notifications.press('first')

    expect(onPress.mock.calls).toEqual([[TARGET]])
  })

  it.each([true, false])('reports isAudible %s for the SOS sound', async (isAudible) => {
    notifications.setSosSettings({ isAudible })

    expect((await notifications.getSosSettings()).isAudible).toBe(isAudible)
  })
})

describe('the notifications adapter', () => {
  async function showOn(os, changes) {
    const notifications = createAdapter(os)
    await notifications.show(createNotification('first', changes))
    return notifications.system.displayed.get('first').notification
  }

  it('keeps the press that launched the app for the first listener', async () => {
    const notifications = createAdapter('ios')
    const onPress = jest.fn()
    await notifications.show(createNotification('first'))
    notifications.press('first')

    notifications.onPress(onPress)

    expect(onPress.mock.calls).toEqual([[TARGET]])
  })

  it.each([
    ['android', '&lt;b>Fish &amp; chips<br>&lt;3'],
    ['ios', '<b>Fish & chips\n<3']
  ])("passes a user's text so that %s shows it as typed", async (os, expectedBody) => {
    expect((await showOn(os, { body: '<b>Fish & chips\n<3' })).body).toBe(expectedBody)
  })

  it('makes an Android SOS a looping alarm that lights the screen', async () => {
    const { android } = await showOn('android', { channel: 'sos', isLooping: true })

    expect(android).toMatchObject({ channelId: 'sos', category: 'alarm', loopSound: true, lightUpScreen: true })
  })

  it('makes an iOS SOS time-sensitive', async () => {
    expect((await showOn('ios', { channel: 'sos' })).ios.interruptionLevel).toBe('timeSensitive')
  })

  it('gives the Android message channel a sound', async () => {
    const notifications = createAdapter('android')

    await notifications.setChannelNames({ sos: 'SOS alarms', messages: 'Messages' })

    expect(notifications.system.messageChannel.sound).toBe('default')
  })
})

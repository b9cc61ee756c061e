import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  EventType,
  IOSNotificationSetting,
  TriggerType
} from '@notifee/react-native'
import { Linking, NativeModules, Platform } from 'react-native'

import { createBufferedEmitter } from './bufferedEmitter'

const CHANNEL_OPTIONS = {
  sos: {
    android: {
      category: AndroidCategory.ALARM,
      color: '#A9151B',
      lightUpScreen: true,
      sound: 'sos_alarm',
      visibility: AndroidVisibility.PUBLIC
    },
    ios: { interruptionLevel: 'timeSensitive', sound: 'sos_alarm.wav' }
  },
  messages: {
    android: { category: AndroidCategory.MESSAGE, color: '#1B4D3A' },
    ios: { sound: 'default' }
  }
}

/** On Android notifee parses text as HTML, which would swallow "<3" and line breaks. */
function escapeText(text) {
  if (Platform.OS !== 'android') return text
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
}

function toNotifeeNotification({ id, channel, title, body, target, isLooping = false }) {
  const { android, ios } = CHANNEL_OPTIONS[channel]
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { target: JSON.stringify(target) },
    android: {
      ...android,
      channelId: channel,
      // Android 7 has no channels and takes the importance and sound from the notification.
      importance: AndroidImportance.HIGH,
      loopSound: isLooping,
      pressAction: { id: 'default' },
      showTimestamp: true,
      smallIcon: 'ic_notification',
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) }
    },
    ios: { ...ios, threadId: target.params?.groupId ?? channel }
  }
}

async function setChannelNames(names) {
  if (Platform.OS !== 'android') return
  // notifee's channels play on the notification stream, which silent mode mutes.
  await NativeModules.CordataBackground.createAlarmChannel('sos', names.sos)
  // A channel without `sound` is silent.
  await notifee.createChannel({
    id: 'messages',
    name: names.messages,
    importance: AndroidImportance.HIGH,
    sound: 'default'
  })
}

async function getSosSettings() {
  if (Platform.OS === 'ios') {
    const { ios } = await notifee.getNotificationSettings()
    return { isAudible: ios.sound === IOSNotificationSetting.ENABLED, overridesDoNotDisturb: false }
  }
  // Null before Android 8, which has no such settings.
  const channel = await notifee.getChannel('sos')
  if (!channel) return { isAudible: true, overridesDoNotDisturb: true }
  return {
    isAudible: channel.importance >= AndroidImportance.DEFAULT && Boolean(channel.soundURI),
    overridesDoNotDisturb: channel.bypassDnd
  }
}

/** Create it while the bundle loads: notifee drops the press that launched the app if it has no handler by then. */
export function createNotifications() {
  const presses = createBufferedEmitter()

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) presses.emit(JSON.parse(detail.notification.data.target))
  }
  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent(handleEvent)

  return {
    setChannelNames,
    show: async (notification) => void (await notifee.displayNotification(toNotifeeNotification(notification))),
    async schedule(notification, at) {
      // Android's default, WorkManager, does not run in Doze. An inexact alarm does, and needs no permission.
      const alarmManager = { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE }
      const trigger = { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager }
      await notifee.createTriggerNotification(toNotifeeNotification(notification), trigger)
    },
    cancel: (id) => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    /** Oldest first. */
    async getDisplayedIds() {
      const displayed = await notifee.getDisplayedNotifications()
      return displayed.sort((first, second) => Number(first.date) - Number(second.date)).map(({ id }) => id)
    },
    onPress: presses.subscribe,
    getSosSettings,
    openSosSettings: () => (Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings('sos'))
  }
}

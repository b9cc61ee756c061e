import { selectIsForeground } from '../../store/app'
import { groupRemoved, selectGroup } from '../../store/groups'
import { messagesArrived } from '../../store/messages'
import { selectIsSosAnnounced, sosAnnounced, TEST_ALARM_DELAY_SECONDS, testAlarmRequested } from '../../store/readiness'
import { selectIncomingSosAlerts } from '../../store/sos'
import { HOUR_MS, SECOND_MS } from '../../tools/durations'
import { watchSelector } from '../watchSelector'
import { getSenderName } from './senderName'
import { getMessagePrefix } from './tray'

const ALARM_PREFIX = 'sos:'
const TEST_ALARM_ID = 'sosTest'
const ALARM_VIBRATION_MS = [600, 300, 600, 300, 600]

// A new member reads the log page by page, so an old alert can arrive long before its cancel. It gets only the banner.
const MAX_HISTORY_ALARM_AGE_MS = HOUR_MS

const getAlarmId = ({ groupId, memberId }) => `${ALARM_PREFIX}${groupId}:${memberId}`

/**
 * One alarm per SOS session of another member, whatever the group's mute setting and however the
 * session was learnt of. Its cancel replaces the alarm. Returns the functions that stop it.
 */
export function startSosAlarms(context, tray) {
  const { platform, store, startListening } = context
  const { t } = context.i18n

  function raiseAlarm({ groupId, memberId, sosCounter, sentAt, message }) {
    const state = store.getState()
    if (message.isHistory && platform.clock.now() - sentAt > MAX_HISTORY_ALARM_AGE_MS) return
    if (selectIsSosAnnounced(state, { groupId, memberId, sosCounter })) return

    platform.haptics.vibrate(ALARM_VIBRATION_MS)
    tray.show({
      id: getAlarmId({ groupId, memberId }),
      channel: 'sos',
      title: t('alerts:sos.title', { name: getSenderName(t, state, groupId, memberId) }),
      body: t('alerts:sos.body', { group: selectGroup(state, groupId).name }),
      // Nothing inside the app stops a looping sound, so it loops only while the app is hidden.
      isLooping: !selectIsForeground(state),
      target: { screen: 'SosIncoming', params: { groupId, memberId } }
    })
    store.dispatch(sosAnnounced({ groupId, memberId, sosCounter }))
  }

  function announceCancel({ id, groupId, senderId: memberId, sosCounter, isHistory }) {
    const state = store.getState()
    const session = { groupId, memberId, sosCounter }
    const wasAnnounced = selectIsSosAnnounced(state, session)
    // The list of active alerts follows the messages with a delay, so it may yet show this session.
    store.dispatch(sosAnnounced(session))

    const hasNewerSession = selectIncomingSosAlerts(state).some(
      (alert) => alert.groupId === groupId && alert.memberId === memberId && alert.sosCounter > sosCounter
    )
    if (hasNewerSession || (isHistory && !wasAnnounced)) return

    tray.cancel(getAlarmId({ groupId, memberId }))
    tray.show({
      id: getMessagePrefix(groupId) + id,
      channel: 'messages',
      title: t('alerts:sos.cancelledTitle', { name: getSenderName(t, state, groupId, memberId) }),
      body: selectGroup(state, groupId).name,
      target: { screen: 'Chat', params: { groupId } }
    })
  }

  function scheduleTestAlarm() {
    const notification = {
      id: TEST_ALARM_ID,
      channel: 'sos',
      title: t('alerts:test.title'),
      body: t('alerts:test.body'),
      target: { screen: 'Readiness' }
    }
    tray.schedule(notification, platform.clock.now() + TEST_ALARM_DELAY_SECONDS * SECOND_MS)
  }

  return [
    watchSelector(context, selectIncomingSosAlerts, (alerts) => alerts.forEach(raiseAlarm)),
    // The app shows an active SOS in a banner on every screen, so opening it silences the alarm.
    watchSelector(context, selectIsForeground, (isForeground) => isForeground && tray.cancelByPrefix(ALARM_PREFIX)),
    startListening({
      actionCreator: messagesArrived,
      effect: ({ payload }) => payload.messages.filter(({ kind }) => kind === 'sos_cancel').forEach(announceCancel)
    }),
    startListening({
      actionCreator: groupRemoved,
      effect: ({ payload }) => tray.cancelByPrefix(`${ALARM_PREFIX}${payload.groupId}:`)
    }),
    startListening({ actionCreator: testAlarmRequested, effect: scheduleTestAlarm })
  ]
}

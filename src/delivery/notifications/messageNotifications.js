import { describeMessage } from '../../i18n'
import { selectIsChatVisible } from '../../store/app'
import { groupRemoved, isGroupMuted, selectGroup } from '../../store/groups'
import { chatRead, messagesArrived } from '../../store/messages'
import { getSenderName } from './senderName'
import { getMessagePrefix, MAX_MESSAGE_NOTIFICATION_COUNT } from './tray'

const isNotifiable = ({ isHistory, kind }) => !isHistory && kind !== 'sos' && kind !== 'sos_cancel'

/** One notification per new message, until its chat is read. Returns the functions that stop it. */
export function startMessageNotifications({ platform, store, i18n: { t }, startListening }, tray) {
  function notifyMessages({ groupId, messages }) {
    const state = store.getState()
    const group = selectGroup(state, groupId)
    if (!group || selectIsChatVisible(state, groupId) || isGroupMuted(group, platform.clock.now())) return

    for (const message of messages.filter(isNotifiable).slice(-MAX_MESSAGE_NOTIFICATION_COUNT)) {
      tray.show({
        id: getMessagePrefix(groupId) + message.id,
        channel: 'messages',
        title: group.name,
        body: t('alerts:message.body', {
          name: getSenderName(t, state, groupId, message.senderId),
          text: describeMessage(t, message)
        }),
        target: { screen: 'Chat', params: { groupId } }
      })
    }
  }

  const clearGroup = ({ payload }) => tray.cancelByPrefix(getMessagePrefix(payload.groupId))

  return [
    startListening({ actionCreator: messagesArrived, effect: ({ payload }) => notifyMessages(payload) }),
    startListening({ actionCreator: chatRead, effect: clearGroup }),
    startListening({ actionCreator: groupRemoved, effect: clearGroup })
  ]
}

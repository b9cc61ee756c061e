import { toUnsavedMessage } from '../../store/db/messages'
import { selectGroup, selectGroups } from '../../store/groups'
import { messagesChanged, unsavedSosReceived } from '../../store/messages'
import { mergeUnsavedAlerts, readSosAlerts, SOS_REPLY_KEYS, sosAlertsLoaded } from '../../store/sos'

const isAboutSos = (message) => message.sosCounter !== null || SOS_REPLY_KEYS.includes(message.quickKey)

/** Keeps the store's copy of every member's SOS session up to date. Returns a function that stops it. */
export function startAlertLoader({ store, database, startListening }) {
  const queuedGroupIds = new Set()
  // SOS messages that have arrived and are not stored, by id. They raise the alarm all the same.
  const unsavedMessages = new Map()
  let isStopped = false

  async function loadAlerts(groupId) {
    // A read that has not started yet will see this change too.
    if (queuedGroupIds.has(groupId)) return
    queuedGroupIds.add(groupId)
    try {
      const storedAlerts = await database.snapshot((query) => {
        queuedGroupIds.delete(groupId)
        return readSosAlerts(query, groupId)
      })
      const groupMessages = [...unsavedMessages.values()].filter((message) => message.groupId === groupId)
      const alerts = mergeUnsavedAlerts(storedAlerts, groupMessages)
      if (!isStopped && selectGroup(store.getState(), groupId)) store.dispatch(sosAlertsLoaded({ groupId, alerts }))
    } catch (error) {
      if (!isStopped) console.warn(`Reading the SOS sessions of group ${groupId} failed:`, error)
    }
  }

  function keepUnsavedMessage({ payload: arrival }) {
    const message = toUnsavedMessage(arrival)
    const isOwn = message.senderId === selectGroup(store.getState(), message.groupId)?.memberId
    if (isOwn || unsavedMessages.has(message.id)) return
    unsavedMessages.set(message.id, message)
    loadAlerts(message.groupId)
  }

  selectGroups(store.getState()).forEach((group) => loadAlerts(group.id))
  const subscriptions = [
    startListening({ actionCreator: unsavedSosReceived, effect: keepUnsavedMessage }),
    startListening({
      actionCreator: messagesChanged,
      effect: ({ payload: { groupId, rows = [] } }) => rows.some(isAboutSos) && loadAlerts(groupId)
    })
  ]

  return () => {
    isStopped = true
    subscriptions.forEach((unsubscribe) => unsubscribe())
  }
}

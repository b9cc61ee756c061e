import { selectGroup, selectGroups } from '../../store/groups'
import { messagesChanged } from '../../store/messages'
import { readSosAlerts, SOS_REPLY_KEYS, sosAlertsLoaded } from '../../store/sos'

const isAboutSos = (message) => message.sosCounter !== null || SOS_REPLY_KEYS.includes(message.quickKey)

/** Keeps the store's copy of every member's SOS session up to date. Returns a function that stops it. */
export function startAlertLoader({ store, database, startListening }) {
  const queuedGroupIds = new Set()
  let isStopped = false

  async function loadAlerts(groupId) {
    // A read that has not started yet will see this change too.
    if (queuedGroupIds.has(groupId)) return
    queuedGroupIds.add(groupId)
    try {
      const alerts = await database.snapshot((query) => {
        queuedGroupIds.delete(groupId)
        return readSosAlerts(query, groupId)
      })
      if (!isStopped && selectGroup(store.getState(), groupId)) store.dispatch(sosAlertsLoaded({ groupId, alerts }))
    } catch (error) {
      if (!isStopped) console.warn(`Reading the SOS sessions of group ${groupId} failed:`, error)
    }
  }

  selectGroups(store.getState()).forEach((group) => loadAlerts(group.id))
  const unsubscribe = startListening({
    actionCreator: messagesChanged,
    effect: ({ payload: { groupId, rows = [] } }) => rows.some(isAboutSos) && loadAlerts(groupId)
  })

  return () => {
    isStopped = true
    unsubscribe()
  }
}

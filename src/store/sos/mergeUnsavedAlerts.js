import { toAlert } from './toAlert'

const getHighestCounter = (alert) => Math.max(alert.counter, alert.cancel?.counter ?? 0)

/**
 * Each member's latest SOS session, from `storedAlerts` or from `unsavedMessages`, whichever has the higher counter.
 * A cancel has the highest counter of its session, so it stays final.
 */
export function mergeUnsavedAlerts(storedAlerts, unsavedMessages) {
  const alerts = new Map(storedAlerts.map((alert) => [alert.memberId, alert]))
  for (const message of unsavedMessages) {
    const knownAlert = alerts.get(message.senderId)
    if (knownAlert && getHighestCounter(knownAlert) >= message.counter) continue
    const cancel = message.kind === 'sos_cancel' ? message : null
    alerts.set(message.senderId, toAlert({ lastMessage: message, card: message, cancel, sentCount: 0, replies: [] }))
  }
  return [...alerts.values()]
}

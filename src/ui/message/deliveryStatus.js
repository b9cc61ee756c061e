const hasReachedEveryone = ({ reachedCount, totalCount }) => totalCount > 0 && reachedCount === totalCount

/** A check mark stands for a member's receipt, so a message that has only left the phone has none. */
export function getReachIcon(reach) {
  if (reach.reachedCount === 0) return 'send-outline'
  return hasReachedEveryone(reach) ? 'check-all' : 'check'
}

/** The icon, colour, visible `text` and screen reader `label` for the state of an own message. */
export function getDeliveryStatus(t, message, reach) {
  const { reachedCount, totalCount } = reach
  const createStatus = (icon, color, text, label = text) => ({ icon, color, text, label })

  if (message.state === 'failed') return createStatus('alert-circle', 'error', t('chat:status.failed'))
  if (message.state === 'queued') return createStatus('clock-outline', 'onSurfaceVariant', t('chat:status.queued'))
  if (totalCount === 0) return createStatus(getReachIcon(reach), 'onSurfaceVariant', t('chat:status.sent'))
  return createStatus(
    getReachIcon(reach),
    reachedCount > 0 ? 'primary' : 'onSurfaceVariant',
    t('chat:status.reached', { reachedCount, totalCount }),
    t('chat:reach.count', { reachedCount, totalCount })
  )
}

/**
 * Why the radio is not carrying an own message, or null when that does not matter.
 *
 * @returns {null | 'dutyCycle' | 'airtimeBudget' | 'awaitingInternet' | 'internetOnly'}
 */
export function getRadioObstacle(message, { reach, hasRadioChannel, radioWaitReason }) {
  if (!hasRadioChannel || message.state === 'failed') return null
  if (message.isTooLongForRadio) {
    if (message.state === 'queued') return 'awaitingInternet'
    return hasReachedEveryone(reach) ? null : 'internetOnly'
  }
  return message.state === 'queued' ? radioWaitReason : null
}

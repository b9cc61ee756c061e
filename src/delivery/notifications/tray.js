// Android silently drops an app's notifications beyond 50 (about 25 on some phones), an SOS alarm included.
export const MAX_MESSAGE_NOTIFICATION_COUNT = 20

const MESSAGE_PREFIX = 'message:'

export const getMessagePrefix = (groupId) => `${MESSAGE_PREFIX}${groupId}:`

/**
 * The system's notification tray. Calls run one after another, so a cancel never overtakes the
 * notification that it removes, and a failed call does not block later ones.
 */
export function createTray(notifications) {
  // Oldest first. It may name notifications that the user has dismissed; cancelling those does nothing.
  let displayedIds = []
  let lastCall = Promise.resolve()

  function enqueue(call) {
    lastCall = lastCall.then(call).catch((error) => console.warn('Notification call failed', error))
    return lastCall
  }

  const listIds = (prefix) => displayedIds.filter((id) => id.startsWith(prefix))

  async function cancelIds(ids) {
    displayedIds = displayedIds.filter((id) => !ids.includes(id))
    await Promise.all(ids.map((id) => notifications.cancel(id)))
  }

  async function display(notification) {
    displayedIds = [...displayedIds.filter((id) => id !== notification.id), notification.id]
    await cancelIds(listIds(MESSAGE_PREFIX).slice(0, -MAX_MESSAGE_NOTIFICATION_COUNT))
    await notifications.show(notification)
  }

  enqueue(async () => {
    displayedIds = await notifications.getDisplayedIds()
  })

  return {
    setChannelNames: (names) => enqueue(() => notifications.setChannelNames(names)),
    show: (notification) => enqueue(() => display(notification)),
    schedule: (notification, at) => enqueue(() => notifications.schedule(notification, at)),
    cancel: (id) => enqueue(() => cancelIds([id])),
    cancelByPrefix: (prefix) => enqueue(() => cancelIds(listIds(prefix))),
    cancelAll: () => enqueue(() => notifications.cancelAll())
  }
}

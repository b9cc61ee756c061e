import { createEmitter } from '../../src/tools/emitter'

/** The notification tray. Displayed and scheduled notifications outlive the app's process. */
export function createFakeNotifications({ clock }) {
  const displayed = new Map()
  const scheduled = new Map()
  let presses = createEmitter()
  let sosSettings = { isAudible: true, overridesDoNotDisturb: true }

  function display(notification) {
    displayed.set(notification.id, notification)
    notifications.history.push(notification)
  }

  function unschedule(id) {
    if (scheduled.has(id)) clock.clearTimeout(scheduled.get(id).timeoutId)
    scheduled.delete(id)
  }

  const notifications = {
    async setChannelNames(names) {
      notifications.channelNames = names
    },
    show: async (notification) => display(notification),
    async schedule(notification, at) {
      unschedule(notification.id)
      const timeoutId = clock.setTimeout(() => {
        scheduled.delete(notification.id)
        display(notification)
      }, at - clock.now())
      scheduled.set(notification.id, { notification, at, timeoutId })
    },
    async cancel(id) {
      unschedule(id)
      displayed.delete(id)
    },
    async cancelAll() {
      for (const id of scheduled.keys()) unschedule(id)
      displayed.clear()
    },
    getDisplayedIds: async () => [...displayed.keys()],
    onPress: (listener) => presses.subscribe(listener),
    getSosSettings: async () => sosSettings,
    async openSosSettings() {
      notifications.settingsOpenCount += 1
    },

    history: [],
    channelNames: null,
    settingsOpenCount: 0,
    listDisplayed: () => [...displayed.values()],
    listScheduled: () => [...scheduled.values()].map(({ notification, at }) => ({ ...notification, at })),
    press(id) {
      const { target } = displayed.get(id)
      displayed.delete(id)
      presses.emit(target)
    },
    setSosSettings(changes) {
      sosSettings = { ...sosSettings, ...changes }
    },
    reset() {
      presses = createEmitter()
    }
  }
  return notifications
}

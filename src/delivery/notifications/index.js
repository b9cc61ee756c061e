import { navigationRequested } from '../../store/app'
import { syncRequested } from '../../store/connectivity'
import { startMessageNotifications } from './messageNotifications'
import { startSosAlarms } from './sosAlarms'
import { startSosWatchdog } from './sosWatchdog'
import { createTray } from './tray'

export function startNotificationService(context) {
  const { platform, store, i18n } = context
  const tray = createTray(platform.notifications)

  const setChannelNames = () =>
    tray.setChannelNames({ sos: i18n.t('alerts:channels.sos'), messages: i18n.t('alerts:channels.messages') })
  setChannelNames()
  i18n.on('languageChanged', setChannelNames)

  const stopFunctions = [
    () => i18n.off('languageChanged', setChannelNames),
    ...startMessageNotifications(context, tray),
    ...startSosAlarms(context, tray),
    ...startSosWatchdog(context, tray),
    platform.notifications.onPress((target) => store.dispatch(navigationRequested(target))),
    // A push event carries no content: it only says that a group's log may have grown.
    platform.pushGateway.onMessage(() => store.dispatch(syncRequested()))
  ]
  const stop = () => stopFunctions.forEach((stopFunction) => stopFunction())

  return {
    stop,
    prepareDeletion() {
      stop()
      return tray.cancelAll()
    }
  }
}

import { selectIsForeground } from '../../store/app'
import { selectNextSosTime, selectSosSession } from '../../store/sos'
import { SECOND_MS } from '../../tools/durations'
import { watchSelector } from '../watchSelector'

const NOTIFICATION_ID = 'sosStopped'

/** Longer than a repeat can wait for its location fix. */
export const WATCHDOG_DELAY_MS = 90 * SECOND_MS

/**
 * Keeps an "SOS has stopped" notification scheduled shortly after the next repeat. Every repeat
 * postpones it, so the system shows it only when the app no longer runs. Returns the functions that stop it.
 */
export function startSosWatchdog(context, tray) {
  const { platform, store } = context
  const { t } = context.i18n

  function update() {
    const state = store.getState()
    const session = selectSosSession(state)
    // A displayed warning stays until the user opens the app: a run in the background may be brief.
    if (!session || selectIsForeground(state)) tray.cancel(NOTIFICATION_ID)
    if (!session) return

    const notification = {
      id: NOTIFICATION_ID,
      channel: 'sos',
      title: t('alerts:sos.stoppedTitle'),
      body: t('alerts:sos.stoppedBody'),
      target: { screen: 'Sos', params: { groupId: session.groupId } }
    }
    tray.schedule(notification, Math.max(selectNextSosTime(state), platform.clock.now()) + WATCHDOG_DELAY_MS)
  }

  const selectInputs = (state) => ({
    nextSosTime: selectNextSosTime(state),
    isSosVisible: selectSosSession(state) !== null && selectIsForeground(state)
  })
  return [watchSelector(context, selectInputs, update)]
}

import { foregroundChanged, selectVisibleGroupId } from '../store/app'
import { markChatRead } from '../store/messages'
import { selectLanguage } from '../store/profile'
import { recordEvent } from '../store/statistics'
import { watchSelector } from './watchSelector'

/** Copies the foreground state into the store, and the chosen language out of it. */
export function startAppStateService(context) {
  const { platform, store, i18n } = context

  function handleChange(isActive) {
    store.dispatch(foregroundChanged(isActive))
    if (!isActive) return
    store.dispatch(recordEvent('app_opened'))
    const visibleGroupId = selectVisibleGroupId(store.getState())
    if (visibleGroupId) store.dispatch(markChatRead(visibleGroupId))
  }

  const subscriptions = [
    watchSelector(context, selectLanguage, (language) => language && i18n.changeLanguage(language)),
    platform.appState.onChange(handleChange)
  ]
  handleChange(platform.appState.isActive())

  return { stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()) }
}

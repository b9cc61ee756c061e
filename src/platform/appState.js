import { AppState } from 'react-native'

// iOS reports 'inactive' while the app is on screen behind a system prompt or the control centre.
const isOnScreen = (state) => state === 'active' || state === 'inactive'

export const appState = {
  isActive: () => isOnScreen(AppState.currentState),
  onChange(listener) {
    let wasActive = isOnScreen(AppState.currentState)
    const subscription = AppState.addEventListener('change', (state) => {
      if (isOnScreen(state) === wasActive) return
      wasActive = !wasActive
      listener(wasActive)
    })
    return () => subscription.remove()
  }
}

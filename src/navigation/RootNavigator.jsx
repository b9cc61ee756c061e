import { ErrorBoundary } from 'react-error-boundary'
import { useSelector } from 'react-redux'

import { CrashScreen } from '../screens/CrashScreen'
import { StartingScreen } from '../screens/StartingScreen'
import { StorageFailureScreen } from '../screens/StorageFailureScreen'
import { selectAppStatus } from '../store/app'
import { selectIsOnboarded } from '../store/profile'
import { MainNavigator } from './MainNavigator'
import { OnboardingNavigator } from './OnboardingNavigator'
import { Stack, StackContainer } from './StackContainer'
import { useOpenedLink } from './useOpenedLink'

export function RootNavigator({ onRestart }) {
  const status = useSelector(selectAppStatus)
  const isOnboarded = useSelector(selectIsOnboarded)
  // Held here, so that a link outlasts start-up and onboarding.
  const [openedLink, clearOpenedLink] = useOpenedLink()

  function renderContent() {
    if (status === 'starting') return <StartingScreen />
    if (status === 'storageFailure') {
      return (
        <StackContainer>
          <Stack.Screen name="StorageFailure">{() => <StorageFailureScreen onRetry={onRestart} />}</Stack.Screen>
        </StackContainer>
      )
    }
    if (!isOnboarded) return <OnboardingNavigator openedLink={openedLink} />
    return <MainNavigator openedLink={openedLink} onLinkHandled={clearOpenedLink} />
  }

  return <ErrorBoundary FallbackComponent={CrashScreen}>{renderContent()}</ErrorBoundary>
}

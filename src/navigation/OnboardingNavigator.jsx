import { PermissionsStep, WelcomeStep } from '../screens/OnboardingScreen'
import { Stack, StackContainer } from './StackContainer'

export function OnboardingNavigator({ openedLink }) {
  return (
    <StackContainer>
      <Stack.Screen name="Welcome">
        {({ navigation }) => <WelcomeStep navigation={navigation} openedLink={openedLink} />}
      </Stack.Screen>
      <Stack.Screen name="Permissions" component={PermissionsStep} />
    </StackContainer>
  )
}

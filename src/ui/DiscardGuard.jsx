import { useState } from 'react'

import { useNavigation, usePreventRemove } from '@react-navigation/native'

import { DiscardDialog } from './DiscardDialog'

/** While `hasChanges`, asks before its screen is removed: by a back button, the back gesture or a navigation action. */
export function DiscardGuard({ hasChanges }) {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action))

  function discardChanges() {
    setBlockedAction(null)
    navigation.dispatch(blockedAction)
  }

  return (
    <DiscardDialog
      visible={blockedAction !== null}
      onDiscard={discardChanges}
      onDismiss={() => setBlockedAction(null)}
    />
  )
}

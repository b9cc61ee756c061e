import { useEffect } from 'react'

import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { selectGroup } from '../../store/groups'

/** Returns the group of a screen. Once the user has left it, returns undefined and closes the screen. */
export function useGroup(groupId) {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const group = useSelector((state) => selectGroup(state, groupId))
  const shouldClose = isFocused && !group

  useEffect(() => {
    if (shouldClose) navigation.popTo('ChatList')
  }, [navigation, shouldClose])

  return group
}

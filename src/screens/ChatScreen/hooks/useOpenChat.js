import { useCallback, useEffect, useState } from 'react'

import { useFocusEffect } from '@react-navigation/native'
import { useDispatch, useSelector } from 'react-redux'

import { closeChat, hideChat, openChat, selectChat } from '../../../store/messages'

/** Keeps the chat loaded while the screen is mounted, and visible while it is focused. `chat` is undefined until then. */
export function useOpenChat(groupId) {
  const dispatch = useDispatch()
  const chat = useSelector((state) => selectChat(state, groupId))
  const [hasFailed, setHasFailed] = useState(false)

  const load = useCallback(() => {
    setHasFailed(false)
    dispatch(openChat(groupId)).catch((error) => {
      console.warn('openChat failed:', error)
      setHasFailed(true)
    })
  }, [dispatch, groupId])

  useFocusEffect(
    useCallback(() => {
      load()
      return () => dispatch(hideChat(groupId))
    }, [dispatch, groupId, load])
  )

  useEffect(() => () => dispatch(closeChat(groupId)), [dispatch, groupId])

  return { chat, hasFailed, reload: load }
}

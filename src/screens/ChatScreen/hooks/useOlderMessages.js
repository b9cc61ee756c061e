import { useState } from 'react'

import { useDispatch } from 'react-redux'

import { loadOlderMessages } from '../../../store/messages'

export function useOlderMessages(groupId) {
  const dispatch = useDispatch()
  const [hasFailed, setHasFailed] = useState(false)

  function load() {
    setHasFailed(false)
    dispatch(loadOlderMessages(groupId)).catch((error) => {
      console.warn('loadOlderMessages failed:', error)
      setHasFailed(true)
    })
  }

  return { hasFailed, load }
}

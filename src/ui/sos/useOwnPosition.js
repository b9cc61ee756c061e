import { useEffect } from 'react'

import { useIsFocused } from '@react-navigation/native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsForeground } from '../../store/app'
import { selectOwnPosition, watchOwnPosition } from '../../store/location'
import { usePermission } from '../hooks/usePermission'

/**
 * Returns the last fix, which is null without the location permission, and that permission.
 * With `isWatching`, the GPS runs while the screen is visible. It never prompts by itself.
 */
export function useOwnLocation({ isWatching = false } = {}) {
  const dispatch = useDispatch()
  const permission = usePermission('location')
  const isFocused = useIsFocused()
  const isForeground = useSelector(selectIsForeground)
  const position = useSelector(selectOwnPosition)
  const isGranted = permission.status === 'granted'
  const shouldWatch = isWatching && isGranted && isFocused && isForeground

  useEffect(() => (shouldWatch ? dispatch(watchOwnPosition('map')) : undefined), [dispatch, shouldWatch])

  return { position: isGranted ? position : null, permission }
}

export function useOwnPosition(options) {
  return useOwnLocation(options).position
}

import { useRef, useState } from 'react'

import { useReducedMotion } from 'react-native-reanimated'

// Within this distance of the end, the list follows new content.
const MAX_END_DISTANCE = 96

/**
 * Keeps the newest message in view unless the user has scrolled away from it. While `isAway`, the
 * messages after `lastSeenId` are new to the user.
 */
export function useLatestTracking(flashListRef, messageIds, firstUnreadId) {
  const isMotionReduced = useReducedMotion()
  // A list that opens at the unread marker is not known to be at the end until its first scroll event.
  const isAtEndRef = useRef(firstUnreadId === null)
  const hasBeenAtEndRef = useRef(firstUnreadId === null)
  const [away, setAway] = useState(null)

  function getLastSeenId() {
    return hasBeenAtEndRef.current ? messageIds.at(-1) : messageIds[messageIds.indexOf(firstUnreadId) - 1]
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    isAtEndRef.current = contentSize.height - layoutMeasurement.height - contentOffset.y <= MAX_END_DISTANCE
    hasBeenAtEndRef.current ||= isAtEndRef.current
    setAway(isAtEndRef.current ? null : (away ?? { lastSeenId: getLastSeenId() }))
  }

  // The keyboard and a growing composer shrink the list from below, which sends no scroll event.
  function handleLayout() {
    if (isAtEndRef.current) flashListRef.current?.scrollToEnd({ animated: false })
  }

  function scrollToLatest() {
    flashListRef.current?.scrollToEnd({ animated: !isMotionReduced })
  }

  return { isAway: away !== null, lastSeenId: away?.lastSeenId, handleScroll, handleLayout, scrollToLatest }
}

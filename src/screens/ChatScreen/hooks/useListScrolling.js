import { useCallback, useEffect, useRef, useState } from 'react'

import { useReducedMotion } from 'react-native-reanimated'

// Within this distance of the end, the list follows new content.
const MAX_END_DISTANCE = 96
// Leaves part of the last read message visible above the unread marker.
const UNREAD_SCROLL_PARAMS = { viewOffset: -56 }

/**
 * The scroll position of the message list. It starts at the unread marker or at the end, and follows new
 * messages until the user scrolls up. While `isAway` from the end, the messages after `lastSeenId` are new.
 */
export function useListScrolling({ messageIds, firstUnreadId }, isVisible) {
  const isMotionReduced = useReducedMotion()
  const listRef = useRef(null)
  const offsetRef = useRef(0)
  const heightRef = useRef(null)
  const isFollowingRef = useRef(firstUnreadId === null)
  const shownMarkerIdRef = useRef(firstUnreadId)
  const lastId = messageIds.at(-1)
  const followedIdRef = useRef(lastId)
  const [away, setAway] = useState(null)
  const unreadIndex = firstUnreadId === null ? -1 : messageIds.indexOf(firstUnreadId)

  const scrollToLatest = useCallback(
    () => listRef.current.scrollToEnd({ animated: !isMotionReduced }),
    [isMotionReduced]
  )

  // Messages that arrive while the chat is hidden move the marker. A reader of older messages keeps their position.
  useEffect(() => {
    if (!isVisible || shownMarkerIdRef.current === firstUnreadId) return
    shownMarkerIdRef.current = firstUnreadId
    if (!isFollowingRef.current) return
    isFollowingRef.current = false
    listRef.current.scrollToIndex({ index: unreadIndex, animated: false, ...UNREAD_SCROLL_PARAMS })
  }, [firstUnreadId, isVisible, unreadIndex])

  // FlashList follows a new message only from near the end, so it misses one that arrives during its scroll animation.
  useEffect(() => {
    if (followedIdRef.current === lastId) return
    followedIdRef.current = lastId
    if (isVisible && isFollowingRef.current) scrollToLatest()
  }, [isVisible, lastId, scrollToLatest])

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const wasFollowing = isFollowingRef.current
    const isAtEnd = contentSize.height - layoutMeasurement.height - contentOffset.y <= MAX_END_DISTANCE
    // The automatic scroll to a tall new message starts far from the end too, but it moves down.
    isFollowingRef.current = isAtEnd || (wasFollowing && contentOffset.y >= offsetRef.current)
    offsetRef.current = contentOffset.y

    const lastSeenId = wasFollowing ? lastId : messageIds[unreadIndex - 1]
    setAway((current) => (isFollowingRef.current ? null : (current ?? { lastSeenId })))
  }

  // The keyboard and a growing composer shrink the list from below, which sends no scroll event.
  function handleLayout({ nativeEvent: { layout } }) {
    const list = listRef.current
    const previousHeight = heightRef.current
    heightRef.current = layout.height
    if (previousHeight === null) return

    const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height
    isFollowingRef.current ||= contentHeight - previousHeight - offsetRef.current <= MAX_END_DISTANCE
    if (isFollowingRef.current) list.scrollToEnd({ animated: false })
  }

  return {
    isAway: away !== null,
    lastSeenId: away?.lastSeenId,
    handleLayout,
    scrollToLatest,
    listProps: {
      ref: listRef,
      onScroll: handleScroll,
      // FlashList applies the initial index repeatedly, and an older page can shift it in between.
      ...(unreadIndex >= 0 && { initialScrollIndex: unreadIndex, initialScrollIndexParams: UNREAD_SCROLL_PARAMS }),
      maintainVisibleContentPosition: {
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: 0.2,
        animateAutoScrollToBottom: !isMotionReduced
      }
    }
  }
}

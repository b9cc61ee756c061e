import { useEffect, useState } from 'react'

import { Marker } from 'react-native-maps'

const REDRAW_DURATION_MS = 500

/**
 * Google draws a marker from a bitmap of its children, and with `tracksViewChanges` does so on every frame.
 * This marker tracks them only briefly after `contentKey` changes.
 */
export function SnapshotMarker({ contentKey, cluster, ...markerProps }) {
  const [drawnContentKey, setDrawnContentKey] = useState(null)

  useEffect(() => {
    const timeoutId = setTimeout(() => setDrawnContentKey(contentKey), REDRAW_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [contentKey])

  return <Marker {...markerProps} tracksViewChanges={drawnContentKey !== contentKey} />
}

import { useEffect } from 'react'

/** `QrScanner` is the adapter. `show(text)` holds a code in front of it and returns whether it was scanning. */
export function createFakeCamera() {
  let activeScanner = null

  function QrScanner({ isActive, onScan, onError }) {
    useEffect(() => {
      activeScanner = isActive ? { onScan, onError } : null
      return () => {
        activeScanner = null
      }
    }, [isActive, onScan, onError])
    return null
  }

  return {
    QrScanner,
    show(text) {
      activeScanner?.onScan(text)
      return activeScanner !== null
    },
    fail: () => activeScanner.onError(new Error('The camera is in use by another app'))
  }
}

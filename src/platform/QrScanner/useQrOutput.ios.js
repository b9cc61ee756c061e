import { useCallback } from 'react'

import { useObjectOutput } from 'react-native-vision-camera'

// A new array would recreate the output on every render.
const OBJECT_TYPES = ['qr']

export function useQrOutput({ onScan }) {
  const onObjectsScanned = useCallback((codes) => codes.forEach(({ value }) => value && onScan(value)), [onScan])
  return useObjectOutput({ types: OBJECT_TYPES, onObjectsScanned })
}

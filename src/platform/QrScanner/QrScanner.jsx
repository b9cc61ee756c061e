import { Camera } from 'react-native-vision-camera'

import { useQrOutput } from './useQrOutput'

/** Calls `onScan` for every frame that shows a QR code, and `onError` when the camera cannot start. */
export function QrScanner({ isActive, onScan, onError, style }) {
  const output = useQrOutput({ onScan, onError })
  return <Camera device="back" isActive={isActive} outputs={[output]} onError={onError} style={style} />
}

// Tracker states that the scenes and the screen tests share.
import { encodeFromRadio } from '../../dev/mesh/firmware/handshake'

/** Makes scans fail as they do on Android 11 and older with location off. Returns a function that undoes it. */
export function switchLocationOff(ble) {
  const { scan } = ble
  ble.scan = (onDevice, onError) => {
    onError(Object.assign(new Error('Location services are disabled'), { reason: 'locationOff' }))
    return () => {}
  }
  return () => Object.assign(ble, { scan })
}

/** Makes a connected tracker report that its MQTT module publishes to the public map. */
export function enableMapReporting(tracker) {
  const payloadVariant = { case: 'mqtt', value: { enabled: true, mapReportingEnabled: true } }
  tracker.injectFrame(encodeFromRadio('moduleConfig', { payloadVariant }))
}

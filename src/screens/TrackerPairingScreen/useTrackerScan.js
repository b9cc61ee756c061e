import { useEffect, useState } from 'react'

import { useIsFocused } from '@react-navigation/native'
import { useDispatch } from 'react-redux'

import { scanForTrackers } from '../../store/tracker'
import { SECOND_MS } from '../../tools/durations'
import { usePlatform } from '../../ui'

const SCAN_DURATION_MS = 20 * SECOND_MS
const MIN_RSSI_CHANGE_DB = 5

/** A new device is inserted by signal strength. Known devices keep their order, so no row moves under a thumb. */
function mergeDevice(devices, device) {
  const known = devices.find(({ id }) => id === device.id)
  if (!known) {
    const index = devices.findIndex(({ rssi }) => rssi < device.rssi)
    return index < 0 ? [...devices, device] : [...devices.slice(0, index), device, ...devices.slice(index)]
  }
  if (known.name === device.name && Math.abs(known.rssi - device.rssi) < MIN_RSSI_CHANGE_DB) return devices
  return devices.map((other) => (other === known ? device : other))
}

/** Scans for a limited time once Bluetooth is on. `isAllowed` must stay false until the permission is granted. */
export function useTrackerScan(isAllowed) {
  const { ble, clock } = usePlatform()
  const dispatch = useDispatch()
  const isFocused = useIsFocused()
  const [bluetoothState, setBluetoothState] = useState(null)
  const [devices, setDevices] = useState([])
  const [outcome, setOutcome] = useState(null)
  const isScanning = isAllowed && isFocused && bluetoothState === 'on' && outcome === null

  useEffect(() => {
    if (!isAllowed) return undefined
    return ble.onStateChange((state) => {
      setBluetoothState(state)
      setOutcome(null)
    })
  }, [ble, isAllowed])

  useEffect(() => {
    if (!isScanning) return undefined
    const stopScan = dispatch(
      scanForTrackers(
        (device) => setDevices((previous) => mergeDevice(previous, device)),
        (error) => setOutcome({ error })
      )
    )
    const timeoutId = clock.setTimeout(() => setOutcome({ error: null }), SCAN_DURATION_MS)
    return () => {
      clock.clearTimeout(timeoutId)
      stopScan()
    }
  }, [clock, dispatch, isScanning])

  function restartScan() {
    setDevices([])
    setOutcome(null)
  }

  return { bluetoothState, devices, isFinished: outcome !== null, error: outcome?.error ?? null, restartScan }
}

import { useEffect, useRef, useState } from 'react'

import { useIsFocused } from '@react-navigation/native'
import { useDispatch, useSelector } from 'react-redux'

import { cancelPairing, pairTracker, selectTracker } from '../../store/tracker'
import { ConnectingPage } from './components/ConnectingPage'
import { ScanPage } from './components/ScanPage'
import { SetupChoicePage } from './components/SetupChoicePage'

const hasOwnSetup = ({ region, channels, isLicensed, isManaged }) =>
  region !== null || isLicensed || isManaged || channels.length > 1 || channels.some(({ isPublic }) => !isPublic)

function getNextRoute(tracker) {
  if (!tracker) return null
  if (tracker.setupStatus !== 'undecided') return 'Tracker'
  return hasOwnSetup(tracker) ? null : 'TrackerSetup'
}

export function TrackerPairingScreen({ navigation }) {
  const dispatch = useDispatch()
  const isFocused = useIsFocused()
  const tracker = useSelector(selectTracker)
  const [attempt, setAttempt] = useState(null)
  // Null after a cancellation, so that the cancelled attempt's rejection is not shown as an error.
  const activeDeviceRef = useRef(null)
  const nextRoute = getNextRoute(tracker)

  useEffect(() => {
    if (isFocused && nextRoute) navigation.replace(nextRoute)
  }, [isFocused, navigation, nextRoute])

  useEffect(() => () => void dispatch(cancelPairing()), [dispatch])

  async function pairDevice(device) {
    if (activeDeviceRef.current) return
    activeDeviceRef.current = device
    setAttempt({ device, error: null })
    try {
      await dispatch(pairTracker(device.id, device.name))
    } catch (error) {
      if (activeDeviceRef.current !== device) return
      activeDeviceRef.current = null
      setAttempt({ device, error })
    }
  }

  function cancelAttempt() {
    activeDeviceRef.current = null
    setAttempt(null)
    dispatch(cancelPairing())
  }

  if (tracker && hasOwnSetup(tracker)) return <SetupChoicePage tracker={tracker} />
  if (attempt && !attempt.error) return <ConnectingPage name={attempt.device.name} onCancel={cancelAttempt} />
  return tracker ? null : <ScanPage failedAttempt={attempt} onSelect={pairDevice} />
}

import { NativeModules, Platform } from 'react-native'
import Geolocation, { PositionError } from 'react-native-geolocation-service'

import { SECOND_MS } from '../../tools/durations'
import { getGeoidHeightMeters } from '../../tools/geoid'
import { createTimer } from '../../tools/timer'

// On Android the library starts asynchronously, and a stop that overtakes the start leaves the GPS on.
const STOP_DELAY_MS = SECOND_MS

const IOS_SERVICE_OFF_MESSAGE = 'Location service is turned off'

function toLibraryOptions({ intervalMs, isPrecise }) {
  return {
    accuracy: isPrecise ? { android: 'high', ios: 'best' } : { android: 'low', ios: 'threeKilometers' },
    interval: intervalMs,
    fastestInterval: intervalMs,
    // The default of 100 m gives a motionless casualty no updates.
    distanceFilter: 0,
    // Use GPS alone, with no dialog, when Google's network location is off.
    forceRequestLocation: true,
    showLocationDialog: false,
    // iOS suspends an app with a coarse watch unless the indicator shows.
    showsBackgroundLocationIndicator: true
  }
}

/** Returns null for iOS's "no fix yet", after which the watch continues. */
function getErrorReason({ code, message }) {
  if (code === PositionError.PERMISSION_DENIED) return 'denied'
  return Platform.OS === 'ios' && message !== IOS_SERVICE_OFF_MESSAGE ? null : 'unavailable'
}

/** Android measures from the WGS 84 ellipsoid, which in Italy lies about 40 to 50 m below sea level. */
function getSeaLevelAltitude({ latitude, longitude, altitude }) {
  return Platform.OS === 'android' ? altitude - getGeoidHeightMeters({ lat: latitude, lon: longitude }) : altitude
}

/** The one watch that the library supports. `onFix` gets positions and `onError` gets reasons. */
export function createNativeWatch({ clock, onFix, onError }) {
  let watchId = null

  const stopTimer = createTimer(clock, () => {
    Geolocation.clearWatch(watchId)
    watchId = null
  })

  function handleFix({ coords, timestamp }) {
    onFix({
      lat: coords.latitude,
      lon: coords.longitude,
      // Both systems report an unknown value as 0 or a negative number.
      altitude: coords.altitudeAccuracy > 0 ? getSeaLevelAltitude(coords) : null,
      accuracy: coords.accuracy > 0 ? coords.accuracy : null,
      // Android's updates are live but carry GPS time, and ages are measured with the phone's clock.
      at: Platform.OS === 'ios' ? Math.round(timestamp) : clock.now()
    })
  }

  function handleError(error) {
    const reason = getErrorReason(error)
    if (reason) onError(reason)
  }

  return {
    /** Starts the watch, or applies `settings` (`{ intervalMs, isPrecise }`) to the running one. */
    start(settings) {
      stopTimer.stop()
      const options = toLibraryOptions(settings)
      // `watchPosition` ignores new options, and iOS does not let a hidden app restart a cleared watch.
      if (watchId === null) watchId = Geolocation.watchPosition(handleFix, handleError, options)
      else NativeModules.RNFusedLocation.startObserving(options)
    },
    stop() {
      if (watchId !== null) stopTimer.start(STOP_DELAY_MS)
    }
  }
}

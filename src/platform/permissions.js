import { Platform } from 'react-native'
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications
} from 'react-native-permissions'

const { ANDROID, IOS } = PERMISSIONS
const ANDROID_12 = 31
const STATUSES_BEST_FIRST = ['granted', 'denied', 'blocked', 'unavailable']

function getSystemPermissions(name) {
  if (Platform.OS === 'ios') {
    return { location: [IOS.LOCATION_WHEN_IN_USE], camera: [IOS.CAMERA], bluetooth: [IOS.BLUETOOTH] }[name]
  }
  // Android 12 ignores a request for fine location alone. Before it, a Bluetooth scan needs location instead.
  const location = [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION]
  const bluetooth = Platform.Version >= ANDROID_12 ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT] : location
  return { location, camera: [ANDROID.CAMERA], bluetooth }[name]
}

// The user answers one prompt for the whole group, and approximate location counts as granted.
const getBestStatus = (statuses) => STATUSES_BEST_FIRST.find((status) => Object.values(statuses).includes(status))

async function checkPermission(name) {
  if (name === 'notifications') return (await checkNotifications()).status
  return getBestStatus(await checkMultiple(getSystemPermissions(name)))
}

async function requestPermission(name) {
  if (name === 'notifications') return (await requestNotifications(['alert', 'sound'])).status
  const statuses = await requestMultiple(getSystemPermissions(name))
  // An iOS request answers 'unavailable' while Bluetooth is switched off. Only an Android request reveals 'blocked'.
  return Platform.OS === 'ios' ? checkPermission(name) : getBestStatus(statuses)
}

export const permissions = {
  check: checkPermission,
  request: requestPermission,
  openSettings: () => openSettings('application'),

  /** Call it only with the location permission granted: iOS rejects otherwise. */
  async hasPreciseLocation() {
    if (Platform.OS === 'ios') return (await checkLocationAccuracy()) === 'full'
    return (await check(ANDROID.ACCESS_FINE_LOCATION)) === 'granted'
  }
}

import { createAction } from '@reduxjs/toolkit'

import { deviceSettingsRead, listeningChosen } from './readinessSlice'

/** Makes this phone, and no other, raise the SOS alarm after `TEST_ALARM_DELAY_SECONDS`. */
export const testAlarmRequested = createAction('readiness/testAlarmRequested')
export const TEST_ALARM_DELAY_SECONDS = 10

export const refreshReadiness =
  () =>
  async (dispatch, getState, { platform }) => {
    const [notificationStatus, locationStatus, sosSettings, batteryRestrictions] = await Promise.all([
      platform.permissions.check('notifications'),
      platform.permissions.check('location'),
      platform.notifications.getSosSettings(),
      platform.backgroundService.getBatteryRestrictions()
    ])
    const hasLocationPermission = locationStatus === 'granted'
    const hasPreciseLocation = hasLocationPermission && (await platform.permissions.hasPreciseLocation())
    dispatch(
      deviceSettingsRead({
        os: platform.config.os,
        hasNotificationPermission: notificationStatus === 'granted',
        hasLocationPermission,
        hasPreciseLocation,
        isSosAudible: sosSettings.isAudible,
        overridesDoNotDisturb: sosSettings.overridesDoNotDisturb,
        isBatteryOptimized: batteryRestrictions.isOptimized,
        hasVendorManager: batteryRestrictions.hasVendorManager
      })
    )
  }

/** Shows the system's prompt, or the app's settings when the system no longer prompts. */
async function obtainPermission({ config, permissions }, name) {
  const status = await permissions.check(name)
  if (status === 'granted') return
  if (status !== 'denied') return permissions.openSettings()

  const answer = await permissions.request(name)
  // On Android only a request reveals that the permission is blocked. On iOS it is the user's answer.
  if (answer === 'blocked' && config.os === 'android') await permissions.openSettings()
}

const FIXES = {
  notifications: (platform) => obtainPermission(platform, 'notifications'),
  sound: (platform) => platform.notifications.openSosSettings(),
  doNotDisturb: (platform) => platform.notifications.openSosSettings(),
  focus: (platform) => platform.notifications.openSosSettings(),
  battery: (platform) => platform.backgroundService.openBatterySettings(),
  vendorBattery: (platform) => platform.backgroundService.openVendorSettings(),
  location: (platform) => obtainPermission(platform, 'location'),
  preciseLocation: (platform) => platform.permissions.openSettings()
}

/** Takes the user to the prompt or the system page that changes the setting behind check `name`. */
export const fixReadinessCheck =
  (name) =>
  async (dispatch, getState, { platform }) => {
    await FIXES[name](platform)
    await dispatch(refreshReadiness())
  }

export const setListeningEnabled =
  (isEnabled) =>
  async (dispatch, getState, { platform, flush }) => {
    // iOS listens through location updates.
    if (isEnabled && platform.config.os === 'ios') await dispatch(fixReadinessCheck('location'))
    dispatch(listeningChosen(isEnabled))
    await flush()
  }

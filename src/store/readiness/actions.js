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
    dispatch(
      deviceSettingsRead({
        os: platform.config.os,
        hasNotificationPermission: notificationStatus === 'granted',
        hasLocationPermission: locationStatus === 'granted',
        isSosAudible: sosSettings.isAudible,
        overridesDoNotDisturb: sosSettings.overridesDoNotDisturb,
        isBatteryOptimized: batteryRestrictions.isOptimized,
        hasVendorManager: batteryRestrictions.hasVendorManager
      })
    )
  }

export const setListeningEnabled =
  (isEnabled) =>
  (dispatch, getState, { flush }) => {
    dispatch(listeningChosen(isEnabled))
    return flush()
  }

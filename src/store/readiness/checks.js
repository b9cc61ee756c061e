import { createSelector } from '@reduxjs/toolkit'

import { selectDeviceSettings, selectIsListeningEnabled } from './readinessSlice'

const createCheck = (name, isPassed) => ({ name, status: isPassed ? 'passed' : 'failed' })

/** A setting that the app cannot read, so the user has to look at it. */
const createManualCheck = (name) => ({ name, status: 'manual' })

function getAndroidChecks(settings, isListeningEnabled) {
  return [
    createCheck('doNotDisturb', settings.overridesDoNotDisturb),
    createCheck('listening', isListeningEnabled),
    createCheck('battery', !settings.isBatteryOptimized),
    ...(settings.hasVendorManager ? [createManualCheck('vendorBattery')] : [])
  ]
}

function getIosChecks(settings, isListeningEnabled) {
  return [createManualCheck('focus'), createCheck('listening', isListeningEnabled && settings.hasLocationPermission)]
}

/** `{ name, status: 'passed'|'failed'|'manual' }` for each setting that an alert depends on, or null until they are read. */
export const selectReadinessChecks = createSelector(
  [selectDeviceSettings, (state) => selectIsListeningEnabled(state, selectDeviceSettings(state)?.os)],
  (settings, isListeningEnabled) => {
    if (!settings) return null
    const getSystemChecks = settings.os === 'android' ? getAndroidChecks : getIosChecks
    return [
      createCheck('notifications', settings.hasNotificationPermission),
      // Without the permission, the sound setting can be neither read nor changed.
      ...(settings.hasNotificationPermission ? [createCheck('sound', settings.isSosAudible)] : []),
      ...getSystemChecks(settings, isListeningEnabled),
      settings.hasLocationPermission && !settings.hasPreciseLocation
        ? createCheck('preciseLocation', false)
        : createCheck('location', settings.hasLocationPermission)
    ]
  }
)

export const selectFailedCheckCount = (state) =>
  selectReadinessChecks(state)?.filter(({ status }) => status === 'failed').length ?? 0

export const selectHasReadinessProblem = (state) => selectFailedCheckCount(state) > 0

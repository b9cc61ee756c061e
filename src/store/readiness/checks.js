import { createSelector } from '@reduxjs/toolkit'

import { selectDeviceSettings, selectIsListeningEnabled } from './readinessSlice'

const createCheck = (name, isPassed) => ({ name, status: isPassed ? 'passed' : 'failed' })

/** A setting that the app cannot read, so the user has to look at it. */
const createManualCheck = (name) => ({ name, status: 'manual' })

function getBackgroundChecks(settings, isListeningEnabled) {
  if (settings.os === 'ios') return [createCheck('listening', isListeningEnabled && settings.hasLocationPermission)]
  return [
    createCheck('listening', isListeningEnabled),
    createCheck('battery', !settings.isBatteryOptimized),
    ...(settings.hasVendorManager ? [createManualCheck('vendorBattery')] : [])
  ]
}

function getAlarmChecks(settings) {
  // Without the permission, the other settings have no effect and cannot be changed.
  if (!settings.hasNotificationPermission) return [createCheck('notifications', false)]
  return [
    createCheck('notifications', true),
    createCheck('sound', settings.isSosAudible),
    settings.os === 'ios' ? createManualCheck('focus') : createCheck('doNotDisturb', settings.overridesDoNotDisturb)
  ]
}

function getLocationCheck({ hasLocationPermission, hasPreciseLocation }) {
  if (hasLocationPermission && !hasPreciseLocation) return createCheck('preciseLocation', false)
  return createCheck('location', hasLocationPermission)
}

/** `{ name, status: 'passed'|'failed'|'manual' }` for each setting that an alert depends on, or null until they are read. */
export const selectReadinessChecks = createSelector(
  [selectDeviceSettings, (state) => selectIsListeningEnabled(state, selectDeviceSettings(state)?.os)],
  (settings, isListeningEnabled) =>
    settings && [
      ...getBackgroundChecks(settings, isListeningEnabled),
      ...getAlarmChecks(settings),
      getLocationCheck(settings)
    ]
)

export const selectHasReadinessProblem = (state) =>
  selectReadinessChecks(state)?.some(({ status }) => status === 'failed') ?? false

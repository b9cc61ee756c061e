import { recordEvent } from '../../statistics'
import { selectTracker } from '../selectors'
import { toLinkReport, trackerPaired, trackerUnpaired } from '../trackerSlice'
import { clearAppChannels } from './channels'

// The firmware advertises "Meshtastic_7a3f" or "<short name>_7a3f".
const ADVERTISED_NAME_PATTERN = /^(.*)_([0-9a-f]{4})$/i

const getDefaultName = (t, suffix) => t('tracker:deviceName', { suffix: suffix.toUpperCase() })

function formatAdvertisedName(t, advertisedName) {
  const [, ownerName, suffix] = ADVERTISED_NAME_PATTERN.exec(advertisedName ?? '') ?? []
  if (!suffix) return advertisedName || t('tracker:title')
  return ownerName === 'Meshtastic' ? getDefaultName(t, suffix) : `${ownerName} ${suffix.toUpperCase()}`
}

/** Reports each `{ id, name, rssi }` until the returned function is called. */
export const scanForTrackers =
  (onDevice, onError) =>
  (dispatch, getState, { i18n, meshLink }) =>
    meshLink.scan((device) => onDevice({ ...device, name: formatAdvertisedName(i18n.t, device.name) }), onError)

/** Connects and reads the tracker's configuration; writes nothing. Rejects with an `error.reason`. */
export const pairTracker =
  (bleId, scannedName) =>
  async (dispatch, getState, { flush, i18n, meshLink }) => {
    if (selectTracker(getState())) await dispatch(unpairTracker())
    await meshLink.connect(bleId)
    const { device } = toLinkReport(meshLink.getState())
    const name = scannedName ?? getDefaultName(i18n.t, device.nodeNumber.toString(16).slice(-4))
    dispatch(trackerPaired({ bleId, name, device }))
    dispatch(recordEvent('tracker_paired'))
    await flush()
  }

export const cancelPairing =
  () =>
  async (dispatch, getState, { meshLink }) => {
    if (!selectTracker(getState())) await meshLink.disconnect()
  }

/** Clears the app's channels first: afterwards, leaving a group could no longer stop the tracker's positions. */
export const unpairTracker =
  () =>
  async (dispatch, getState, { flush, meshLink }) => {
    const areChannelsCleared = await dispatch(clearAppChannels())
    dispatch(trackerUnpaired())
    await meshLink.disconnect()
    await flush()
    return { areChannelsCleared }
  }

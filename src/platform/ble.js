import { fromBase64, toBase64 } from '@exodus/bytes/base64.js'
import { BleAndroidErrorCode, BleATTErrorCode, BleErrorCode, BleManager, State } from 'react-native-ble-plx'

const SERVICE_UUID = '6ba1b218-15a8-461f-9fa8-5dcae273eafd'
const TO_RADIO_UUID = 'f75c76d2-129e-4dad-a1dd-7866124401e7'
const FROM_RADIO_UUID = '2c55e69e-4993-11ed-b878-0242ac120002'
const FROM_NUM_UUID = 'ed9da18c-a800-4f66-a670-aa7547e34453'

const MAX_FRAME_BYTE_LENGTH = 512
const DIRECT_CONNECT_TIMEOUT_MS = 15_000

// CBError codes that ble-plx passes through without naming them.
const IOS_PEER_REMOVED_PAIRING_INFORMATION = 14
const IOS_ENCRYPTION_TIMED_OUT = 15

// Unknown is absent: it is transient, and the actual state follows.
const ADAPTER_STATES = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Resetting]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported'
}

const ERROR_REASONS = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothResetting]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'unauthorized',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
  [BleErrorCode.OperationCancelled]: 'disconnected',
  [BleErrorCode.OperationTimedOut]: 'disconnected',
  [BleErrorCode.DeviceConnectionFailed]: 'disconnected',
  [BleErrorCode.DeviceDisconnected]: 'disconnected',
  [BleErrorCode.DeviceNotConnected]: 'disconnected',
  [BleErrorCode.DeviceNotFound]: 'disconnected'
}

const AUTHENTICATION_ATT_ERRORS = [
  BleATTErrorCode.InsufficientAuthentication,
  BleATTErrorCode.InsufficientAuthorization,
  BleATTErrorCode.InsufficientEncryption
]

function getErrorReason({ errorCode, attErrorCode, iosErrorCode, androidErrorCode }) {
  if (iosErrorCode === IOS_PEER_REMOVED_PAIRING_INFORMATION) return 'staleBond'
  const isAuthenticationError =
    AUTHENTICATION_ATT_ERRORS.includes(attErrorCode) ||
    androidErrorCode === BleAndroidErrorCode.AuthFail ||
    iosErrorCode === IOS_ENCRYPTION_TIMED_OUT
  return isAuthenticationError ? 'pairingFailed' : (ERROR_REASONS[errorCode] ?? 'failed')
}

function toTransportError(bleError) {
  return Object.assign(new Error(bleError.message), { reason: getErrorReason(bleError), cause: bleError })
}

function throwTransportError(bleError) {
  throw toTransportError(bleError)
}

/** The Meshtastic GATT service as a byte transport. Every rejection has an `error.reason`. */
export function createBleTransport() {
  let manager = null
  const subscriptionsByDeviceId = new Map()

  // Constructing the manager shows the iOS Bluetooth prompt, so it waits for the first use.
  function getManager() {
    manager ??= new BleManager({
      restoreStateIdentifier: 'cordata.tracker',
      // connect() adopts a restored peripheral: it resolves at once when the link is still up.
      restoreStateFunction: () => {}
    })
    return manager
  }

  function removeSubscriptions(id) {
    subscriptionsByDeviceId.get(id)?.forEach((subscription) => subscription.remove())
    subscriptionsByDeviceId.delete(id)
  }

  function onStateChange(listener) {
    const subscription = getManager().onStateChange((state) => {
      if (state in ADAPTER_STATES) listener(ADAPTER_STATES[state])
    }, true)
    return () => subscription.remove()
  }

  function scan(onDevice, onError) {
    const reportError = (error) => onError(toTransportError(error))
    getManager()
      .startDeviceScan([SERVICE_UUID], { allowDuplicates: true }, (error, device) => {
        if (error) reportError(error)
        // iOS caches `name`; `localName` is the advertised one, which changes with the owner name.
        else onDevice({ id: device.id, name: device.localName ?? device.name, rssi: device.rssi })
      })
      .catch(reportError)
    return () => getManager().stopDeviceScan().catch(reportError)
  }

  async function disconnect(id) {
    removeSubscriptions(id)
    // ble-plx rejects when there is no link, and on iOS also when it cancels a pending connect.
    await getManager()
      .cancelDeviceConnection(id)
      .catch(() => {})
  }

  async function connect(id, { isPending, onData, onDisconnect }) {
    const options = isPending ? { autoConnect: true } : { timeout: DIRECT_CONNECT_TIMEOUT_MS }
    const device = await getManager()
      .connectToDevice(id, { ...options, requestMTU: MAX_FRAME_BYTE_LENGTH })
      .catch(throwTransportError)

    try {
      await device.discoverAllServicesAndCharacteristics()
      // The first access to an encrypted characteristic runs OS pairing. Reading FromNum consumes no frame.
      await device.readCharacteristicForService(SERVICE_UUID, FROM_NUM_UUID)
    } catch (error) {
      await disconnect(id)
      throwTransportError(error)
    }

    const subscriptions = []
    async function endLink() {
      // Removing the monitor reports a cancellation error, possibly after the next connect().
      if (subscriptionsByDeviceId.get(id) !== subscriptions) return
      await disconnect(id)
      onDisconnect()
    }
    subscriptionsByDeviceId.set(id, subscriptions)
    subscriptions.push(
      device.onDisconnected(endLink),
      device.monitorCharacteristicForService(SERVICE_UUID, FROM_NUM_UUID, (error) => (error ? endLink() : onData()))
    )

    return {
      async write(bytes) {
        await device
          .writeCharacteristicWithResponseForService(SERVICE_UUID, TO_RADIO_UUID, toBase64(bytes))
          .catch(throwTransportError)
      },
      async read() {
        const { value } = await device
          .readCharacteristicForService(SERVICE_UUID, FROM_RADIO_UUID)
          .catch(throwTransportError)
        return fromBase64(value ?? '')
      }
    }
  }

  return { onStateChange, scan, connect, disconnect }
}

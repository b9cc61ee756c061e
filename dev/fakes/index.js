import { version } from '../../package.json'
import { createFakeBle } from '../mesh'
import { createFakeCrypto } from './crypto'
import { createFakeDatabase } from './database'
import { createFakeDeviceAdapters } from './deviceAdapters'
import { createFakeDisk } from './disk'
import { createFakeKeyValueStorage } from './keyValueStorage'
import { createFakeNetwork } from './network'
import { createFakeSecureStorage } from './secureStorage'

const FAKE_SERVER_ORIGIN = 'https://cordata.example'

/**
 * Every adapter of one phone, each with its test controls. `transport` is `{ fetch, openSocket, origin? }`.
 * `reset()` ends what ends with the app's process; stored data stays.
 */
export function createFakePlatform({ clock, transport, mesh, seed, os = 'android', hasInternet = true }) {
  const { reset: resetDevice, ...deviceAdapters } = createFakeDeviceAdapters({ clock })
  const disk = createFakeDisk()
  const platform = {
    config: { serverOrigin: transport.origin ?? FAKE_SERVER_ORIGIN, appVersion: version, os },
    clock,
    crypto: createFakeCrypto({ seed }),
    secureStorage: createFakeSecureStorage({ disk }),
    keyValueStorage: createFakeKeyValueStorage({ disk }),
    database: createFakeDatabase({ disk }),
    network: createFakeNetwork({ transport, mode: hasInternet ? 'online' : 'offline' }),
    ble: createFakeBle({ mesh }),
    ...deviceAdapters,
    QrScanner: () => null,
    TerrainMap: null,

    disk,
    reset() {
      resetDevice()
      platform.database.reset()
      platform.network.reset()
      platform.ble.reset()
    }
  }
  return platform
}

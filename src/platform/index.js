import { appState } from './appState'
import { backgroundService, holdBriefWakeLock } from './backgroundService'
import { createBleTransport } from './ble'
import { withActivityListener } from './bleActivity'
import { clipboard } from './clipboard'
import { clock } from './clock'
import { hasMapsKey, readConfig } from './config'
import { crypto } from './crypto'
import { database } from './database'
import { haptics } from './haptics'
import { keyValueStorage } from './keyValueStorage'
import { createLinks } from './links'
import { locale } from './locale'
import { createLocation } from './location'
import { createTerrainMap } from './map'
import { createNetwork } from './network'
import { createNotifications } from './notifications'
import { permissions } from './permissions'
import { unreachablePushGateway } from './pushGateway'
import { QrScanner } from './QrScanner'
import { secureStorage } from './secureStorage'
import { share } from './share'

export { registerHeadlessTask } from './backgroundService'
export { createRootComponent } from './createRootComponent'

export function createNativePlatform() {
  return {
    config: readConfig(),
    appState,
    backgroundService,
    ble: withActivityListener(createBleTransport(), holdBriefWakeLock),
    clipboard,
    clock,
    crypto,
    database,
    haptics,
    keyValueStorage,
    links: createLinks(),
    locale,
    location: createLocation({ clock, appState, permissions }),
    network: createNetwork({ onActivity: holdBriefWakeLock }),
    notifications: createNotifications(),
    permissions,
    pushGateway: unreachablePushGateway,
    secureStorage,
    share,
    QrScanner,
    TerrainMap: hasMapsKey() ? createTerrainMap() : null
  }
}

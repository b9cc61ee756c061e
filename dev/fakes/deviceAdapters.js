import { createFakeAppState } from './appState'
import { createFakeBackgroundService } from './backgroundService'
import { createFakeClipboard } from './clipboard'
import { createFakeHaptics } from './haptics'
import { createFakeLinks } from './links'
import { createFakeLocale } from './locale'
import { createFakeLocation } from './location'
import { createFakeNotifications } from './notifications'
import { createFakePermissions } from './permissions'
import { createFakePushGateway } from './pushGateway/fake'
import { createFakeShare } from './share'

/**
 * The fakes for one phone's operating system services. They outlive a simulated app restart:
 * `reset()` drops the listeners, watches and services that end with the process.
 */
export function createFakeDeviceAdapters({ clock }) {
  const permissions = createFakePermissions()
  const adapters = {
    appState: createFakeAppState(),
    backgroundService: createFakeBackgroundService(),
    clipboard: createFakeClipboard(),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    locale: createFakeLocale(),
    location: createFakeLocation({ clock, permissions }),
    notifications: createFakeNotifications({ clock }),
    permissions,
    pushGateway: createFakePushGateway(),
    share: createFakeShare()
  }

  return {
    ...adapters,
    reset: () => Object.values(adapters).forEach((adapter) => adapter.reset?.())
  }
}

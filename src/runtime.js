import { createApi } from './api'
import { startAppStateService } from './delivery/appState'
import { startBackgroundService } from './delivery/background'
import { startInternetService } from './delivery/internet'
import { startLocationService } from './delivery/location'
import { startMembershipService } from './delivery/membership'
import { announceDeparture } from './delivery/membership/departure'
import { startNodeService } from './delivery/nodes'
import { startNotificationService } from './delivery/notifications'
import { startOutboxService } from './delivery/outbox'
import { startPositionService } from './delivery/positions'
import { startRadioService } from './delivery/radio'
import { startSosService } from './delivery/sos'
import { startStatisticsService } from './delivery/statistics'
import { startTrackerService } from './delivery/tracker'
import { chooseLanguage, createI18n } from './i18n'
import { createMeshLink } from './mesh'
import { createStore } from './store'
import { dataDeleted, selectAppStatus, statusChanged } from './store/app'
import { createDatabase } from './store/db/database'
import { eraseRemovedGroups, selectGroups } from './store/groups'
import { loadGroup } from './store/messages'
import { restoreCounters } from './store/outbox'
import { profileChanged, selectLanguage } from './store/profile'
import { createStorage } from './store/storage'
import { createKeyring } from './store/storage/keyring'
import { createStateStorage } from './store/storage/stateStorage'
import { createMutex } from './tools/mutex'

// In start order. A service that listens to another's actions starts before it.
const SERVICE_STARTERS = [
  startStatisticsService,
  startAppStateService,
  startOutboxService,
  startNotificationService,
  startMembershipService,
  startInternetService,
  startRadioService,
  startNodeService,
  startTrackerService,
  startLocationService,
  startSosService,
  startPositionService,
  startBackgroundService
]

/** One phone's store, storage and background services. It needs no React, so it also runs with no screen mounted. */
export function createRuntime(platform) {
  const runExclusive = createMutex()
  const deviceLanguage = chooseLanguage(platform.locale.getLanguageCodes())
  const i18n = createI18n(deviceLanguage)
  const keyring = createKeyring(platform)
  const database = createDatabase(platform.database)
  const stateStorage = createStateStorage(platform)
  let services = []

  // The extra argument of every thunk and the argument of every service.
  const context = {
    platform,
    i18n,
    keyring,
    database,
    api: createApi({ platform, keyring }),
    meshLink: createMeshLink(platform),
    // Adding a group and erasing one must not overlap: both write the keys of the same id.
    runGroupChange: createMutex(),
    flush: () => storage.flush(),
    announceDeparture: (groupId) => announceDeparture(context, groupId),
    resetRuntime: () => runExclusive(reset)
  }
  const { store, startListening } = createStore({
    context,
    storageEngine: stateStorage.engine,
    onPersistedChange: () => storage.scheduleFlush()
  })
  const storage = createStorage({ platform, store, keyring, database, stateStorage })
  Object.assign(context, { store, startListening })

  const isReady = () => selectAppStatus(store.getState()) === 'ready'
  const getGroupIds = () => selectGroups(store.getState()).map(({ id }) => id)

  async function loadData() {
    await storage.open()
    if (!selectLanguage(store.getState())) store.dispatch(profileChanged({ language: deviceLanguage }))
    await Promise.all(getGroupIds().map(keyring.loadGroupKeys))
    await store.dispatch(restoreCounters())
    for (const groupId of getGroupIds()) await store.dispatch(loadGroup(groupId))
    // It writes, and a full disk must not keep the app from starting.
    store.dispatch(eraseRemovedGroups()).catch(console.warn)
  }

  async function start() {
    if (isReady()) return
    store.dispatch(statusChanged('starting'))
    try {
      await loadData()
    } catch (error) {
      console.warn('Stored data could not be opened:', error)
      store.dispatch(statusChanged('storageFailure'))
      return
    }
    services = SERVICE_STARTERS.map((startService) => startService(context))
    store.dispatch(statusChanged('ready'))
  }

  async function stopServices() {
    for (const service of services.splice(0).reverse()) await service.stop()
  }

  async function reset() {
    const departures = isReady() ? await Promise.all(getGroupIds().map(context.announceDeparture)) : []
    await Promise.allSettled(services.map(async (service) => service.prepareDeletion?.()))
    await stopServices()
    try {
      await storage.erase()
    } finally {
      store.dispatch(dataDeleted())
      await start()
    }
    return { isGroupInformed: departures.every(Boolean) }
  }

  async function stop() {
    await stopServices()
    if (isReady()) await Promise.allSettled([storage.flush()])
    await database.close()
    store.dispatch(statusChanged('starting'))
  }

  return {
    platform,
    store,
    i18n,
    /** Never rejects: a failure sets the status 'storageFailure', and `start` can be called again. */
    start: () => runExclusive(start),
    stop: () => runExclusive(stop)
  }
}

import { KEY_PREFIX, persistStore } from 'redux-persist'

import { toHex } from '../../tools/bytes'
import { writeFailed, writeSucceeded } from '../app/appSlice'
import { PERSISTED_SLICE_NAMES } from '../persistedSlices'

// The keychain outlives an uninstall on iOS and this item does not. A backup restores neither or only this one.
const INSTALL_MARKER = 'installed'

/** Opens, flushes and erases the phone's three stores together: keychain, persisted slices and SQLite. */
export function createStorage({ platform, store, keyring, database, stateStorage }) {
  const { keyValueStorage } = platform
  let persistor = null
  let isFlushScheduled = false

  async function erase() {
    await stateStorage.close()
    await database.close()
    // The marker goes first, so that the next start completes an interrupted erase.
    await keyValueStorage.clear()
    await platform.database.delete()
    await keyring.clear()
  }

  async function open() {
    const hasMarker = (await keyValueStorage.getItem(INSTALL_MARKER)) !== null
    const hasSecrets = await keyring.loadInstall()
    if (!hasMarker || !hasSecrets) {
      await erase()
      await keyring.createInstall()
      await keyValueStorage.setItem(INSTALL_MARKER, '1')
    }
    await database.open(toHex(keyring.getDatabaseKey()))
    await stateStorage.open(
      keyring.getStateKey(),
      PERSISTED_SLICE_NAMES.map((name) => KEY_PREFIX + name)
    )
    if (persistor) return
    await new Promise((resolve) => (persistor = persistStore(store, null, resolve)))
  }

  /** Makes the persisted slices durable. Rejects when a write fails. */
  async function flush() {
    await persistor.flush()
    if (!stateStorage.hasUnwrittenValues()) return
    try {
      await stateStorage.commit()
      store.dispatch(writeSucceeded('state'))
    } catch (error) {
      store.dispatch(writeFailed('state'))
      throw error
    }
  }

  /** Flushes after the current task. redux-persist's own timer does not run in the Android background. */
  function scheduleFlush() {
    if (isFlushScheduled || !persistor) return
    isFlushScheduled = true
    Promise.resolve()
      .then(() => {
        isFlushScheduled = false
        return flush()
      })
      // `flush` has reported the failure, and the next one repeats the write.
      .catch(() => {})
  }

  return { open, erase, flush, scheduleFlush }
}

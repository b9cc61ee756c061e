import { decryptText, encryptText } from '../../protocol/envelope'
import { createMutex } from '../../tools/mutex'

/**
 * The storage engine for redux-persist. It encrypts each value, and closes two ways of losing data:
 * - After a read error redux-persist starts empty and overwrites the stored value. Here `open` reads every
 *   value first and rejects on an error, and nothing is written before it has succeeded.
 * - redux-persist's flush resolves after a failed write and never repeats it. Here `commit` rejects, and the
 *   next `commit` writes the value again.
 */
export function createStateStorage({ keyValueStorage, crypto }) {
  const runExclusive = createMutex()
  const loadedValues = new Map()
  const unwrittenValues = new Map()
  let key = null

  async function writeValues() {
    for (const [name, text] of [...unwrittenValues]) {
      if (!key) return
      await keyValueStorage.setItem(name, encryptText(crypto, { key, text, additionalData: name }))
      if (unwrittenValues.get(name) === text) unwrittenValues.delete(name)
    }
  }

  return {
    async open(stateKey, names) {
      for (const name of names) {
        const ciphertext = await keyValueStorage.getItem(name)
        loadedValues.set(name, ciphertext && decryptText(crypto, { key: stateKey, ciphertext, additionalData: name }))
      }
      key = stateKey
    },
    /** Discards unwritten values, and resolves when no write is in progress. */
    close() {
      key = null
      unwrittenValues.clear()
      return runExclusive(() => {})
    },
    commit: () => runExclusive(writeValues),
    hasUnwrittenValues: () => unwrittenValues.size > 0,

    engine: {
      getItem: async (name) => loadedValues.get(name),
      async setItem(name, text) {
        if (key) unwrittenValues.set(name, text)
      }
    }
  }
}

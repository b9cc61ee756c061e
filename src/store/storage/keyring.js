import { createRandomUuid, deriveAccessToken, KEY_BYTE_LENGTH } from '../../protocol/identifiers'
import { fromBase64url, toBase64url } from '../../tools/bytes'

const INSTALL_ITEM = 'install'
// Present unless a message has left with a counter that was not stored. A full disk allows its removal, not a write.
const EXACT_COUNTERS_ITEM = 'exactCounters'
const getGroupItem = (groupId) => `group.${groupId}`

/** Every key and secret. They are stored in the keychain only, and cached here for synchronous use. */
export function createKeyring({ secureStorage, crypto }) {
  const groupKeys = new Map()
  let install = null

  const createKey = () => toBase64url(crypto.getRandomBytes(KEY_BYTE_LENGTH))

  function cacheGroupKeys(groupId, { keyB64, radioPskB64 }) {
    const key = fromBase64url(keyB64)
    groupKeys.set(groupId, { key, psk: fromBase64url(radioPskB64), accessToken: deriveAccessToken(key) })
  }

  return {
    createKey,

    /** Returns false when the keychain has no install secrets. A read error rejects: it never means "absent". */
    async loadInstall() {
      install = JSON.parse(await secureStorage.get(INSTALL_ITEM))
      return install !== null
    },
    async createInstall() {
      const secrets = {
        deviceUserId: createRandomUuid(crypto),
        secret: createKey(),
        stateKey: createKey(),
        databaseKey: createKey()
      }
      await secureStorage.set(INSTALL_ITEM, JSON.stringify(secrets))
      install = secrets
    },
    getCredentials: () => ({ deviceUserId: install.deviceUserId, secret: install.secret }),
    getStateKey: () => fromBase64url(install.stateKey),
    getDatabaseKey: () => fromBase64url(install.databaseKey),

    hasExactCounters: async () => (await secureStorage.get(EXACT_COUNTERS_ITEM)) !== null,
    markCountersExact: () => secureStorage.set(EXACT_COUNTERS_ITEM, '1'),
    markCountersInexact: () => secureStorage.remove(EXACT_COUNTERS_ITEM),

    async loadGroupKeys(groupId) {
      const keys = JSON.parse(await secureStorage.get(getGroupItem(groupId)))
      if (!keys) throw new Error(`The keychain has no keys for group ${groupId}`)
      cacheGroupKeys(groupId, keys)
    },
    async saveGroupKeys(groupId, { keyB64, radioPskB64 }) {
      await secureStorage.set(getGroupItem(groupId), JSON.stringify({ keyB64, radioPskB64 }))
      cacheGroupKeys(groupId, { keyB64, radioPskB64 })
    },
    /** `{ key, psk, accessToken }` as bytes, or undefined for a group that this phone is not in. */
    getGroupKeys: (groupId) => groupKeys.get(groupId),
    async removeGroupKeys(groupId) {
      groupKeys.delete(groupId)
      await secureStorage.remove(getGroupItem(groupId))
    },

    async clear() {
      groupKeys.clear()
      await secureStorage.clear()
    }
  }
}

import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE
} from 'react-native-keychain'

const ACCOUNT = 'cordata'

// Readable while the phone is locked, never restored to another phone, and with no biometric prompt.
const PROTECTION = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH
}

const remove = async (name) => void (await resetGenericPassword({ service: name }))

export const secureStorage = {
  async get(name) {
    const item = await getGenericPassword({ service: name })
    return item ? item.password : null
  },
  /** On iOS this deletes the item and then adds it, so replacing a value is not atomic. */
  async set(name, value) {
    await setGenericPassword(ACCOUNT, value, { service: name, ...PROTECTION })
  },
  remove,
  async clear() {
    await Promise.all((await getAllGenericPasswordServices()).map(remove))
  }
}

import { NativeModules } from 'react-native'

import { createFakeKeyValueStorage } from '../../../dev/fakes/keyValueStorage'
import { createFakeSecureStorage } from '../../../dev/fakes/secureStorage'

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'))

// The keychain's JavaScript runs for real, on this fake for its native module.
const keychain = { items: new Map(), isReadable: true }
NativeModules.RNKeychainManager = {
  async setGenericPasswordForOptions(options, username, password) {
    keychain.items.set(options.service, { options, username, password })
  },
  async getGenericPasswordForOptions({ service }) {
    if (!keychain.isReadable) throw new Error('User interaction is not allowed.')
    return keychain.items.get(service) ?? false
  },
  resetGenericPasswordForOptions: async ({ service }) => keychain.items.delete(service),
  getAllGenericPasswordServices: async () => [...keychain.items.keys()]
}

function createSecureAdapter() {
  Object.assign(keychain, { items: new Map(), isReadable: true })
  const { secureStorage } = require('../../../src/platform/secureStorage')
  return { ...secureStorage, setReadable: (value) => (keychain.isReadable = value) }
}

const withShortNames = ({ getItem, setItem, removeItem, clear }) => ({
  get: getItem,
  set: setItem,
  remove: removeItem,
  clear
})

describe.each([
  ['secure storage adapter', createSecureAdapter],
  ['secure storage fake', createFakeSecureStorage],
  ['key-value adapter', () => withShortNames(require('../../../src/platform/keyValueStorage').keyValueStorage)],
  ['key-value fake', () => withShortNames(createFakeKeyValueStorage())]
])('the %s', (_, createStorage) => {
  let storage
  const readBoth = () => Promise.all([storage.get('first'), storage.get('second')])

  beforeEach(async () => {
    storage = createStorage()
    await storage.set('first', 'one')
    await storage.set('second', 'two')
  })

  it('returns null for an unknown name', async () => {
    expect(await storage.get('third')).toBeNull()
  })

  it('replaces one value', async () => {
    await storage.set('first', 'uno')

    expect(await readBoth()).toEqual(['uno', 'two'])
  })

  it('removes one value', async () => {
    await storage.remove('first')

    expect(await readBoth()).toEqual([null, 'two'])
  })

  it('clears every value', async () => {
    await storage.clear()

    expect(await readBoth()).toEqual([null, null])
  })
})

it.each([
  ['adapter', createSecureAdapter],
  ['fake', createFakeSecureStorage]
])('the secure storage %s rejects a failed read instead of reporting no value', async (_, createStorage) => {
  const storage = createStorage()
  storage.setReadable(false)

  await expect(storage.get('first')).rejects.toThrow()
})

it('the secure storage adapter keeps items readable while locked, on this phone only, with no prompt', async () => {
  await createSecureAdapter().set('first', 'one')

  const { accessible, storage, accessControl } = keychain.items.get('first').options
  expect({ accessible, storage, accessControl }).toEqual({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
    accessControl: undefined
  })
})

import { selectAppStatus } from '../../src/store/app'
import { sendText } from '../../src/store/outbox'

import { createPair, silenceStorageWarnings } from './support'

silenceStorageWarnings()

const copyStorage = ({ secureStorage, keyValueStorage, database }) => ({
  secrets: new Map(secureStorage.values),
  values: new Map(keyValueStorage.values),
  messageRows: database.executeSync('SELECT * FROM messages').rows
})

describe.each([
  ['the keychain', 'secureStorage'],
  ['the key-value store', 'keyValueStorage']
])('when %s cannot be read at start', (_, adapterName) => {
  /** Anna has a queued text when her app restarts into the failure. */
  async function createPairWithFailedStart() {
    const pair = await createPair()
    const { anna, groupId, settle } = pair
    anna.setInternet(false)
    await anna.dispatch(sendText(groupId, 'Queued'))
    await settle()
    anna.kill()
    const storageBefore = copyStorage(anna.platform)

    anna.setInternet(true)
    anna.platform[adapterName].setReadable(false)
    await anna.restart()
    await settle()
    return { ...pair, storageBefore }
  }

  it('reports a storage failure', async () => {
    const { anna } = await createPairWithFailedStart()

    expect(anna.select(selectAppStatus)).toBe('storageFailure')
  })

  it('changes no stored data', async () => {
    const { anna, storageBefore } = await createPairWithFailedStart()

    expect(copyStorage(anna.platform)).toEqual(storageBefore)
  })

  it('sends the queued text after a retry', async () => {
    const { anna, bruno, groupId, settle } = await createPairWithFailedStart()

    anna.platform[adapterName].setReadable(true)
    await anna.runtime.start()
    await settle()

    expect(await bruno.readBodies(groupId)).toEqual(['Queued'])
  })

  it('keeps the device identity after a retry', async () => {
    const { world, anna, settle } = await createPairWithFailedStart()

    anna.platform[adapterName].setReadable(true)
    await anna.runtime.start()
    await settle()

    expect(world.server.listDeviceIds()).toHaveLength(2)
  })
})

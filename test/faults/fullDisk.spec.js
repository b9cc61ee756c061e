import { selectAppStatus, selectHasWriteFailure } from '../../src/store/app'
import { createGroup, selectGroups } from '../../src/store/groups'
import { sendText } from '../../src/store/outbox'
import { cancelSos, selectIncomingSosAlerts, startSos } from '../../src/store/sos'

import { createPair, silenceStorageWarnings } from './support'

silenceStorageWarnings()

async function createPairWithFullDisk() {
  const pair = await createPair()
  pair.anna.platform.disk.isFull = true
  return pair
}

describe("with Anna's disk full", () => {
  it('refuses a text and does not send it later', async () => {
    const { anna, bruno, groupId, settle } = await createPairWithFullDisk()

    await expect(anna.dispatch(sendText(groupId, 'Lunch?'))).rejects.toThrow('disk is full')
    anna.platform.disk.isFull = false
    await settle()

    expect(await bruno.readBodies(groupId)).toEqual([])
  })

  it('does not send a refused text after a restart, when the disk filled up between its two writes', async () => {
    const { anna, bruno, groupId, settle } = await createPair()
    const { disk } = anna.platform
    let writeCount = 0
    disk.onWrite = () => (disk.isFull = ++writeCount > 1)
    const isAccepted = await anna.dispatch(sendText(groupId, 'Lunch?')).then(
      () => true,
      () => false
    )

    anna.kill()
    Object.assign(disk, { isFull: false, onWrite: () => {} })
    await anna.restart()
    await settle()

    expect(await bruno.readBodies(groupId)).toEqual(isAccepted ? ['Lunch?'] : [])
  })

  it('sends no receipt for a message that it cannot store', async () => {
    const { bruno, send, readReachedCounts } = await createPairWithFullDisk()

    await send(bruno, 'Lunch?')

    expect(await readReachedCounts(bruno)).toEqual(['0/1'])
  })

  it('reports the failure to the user', async () => {
    const { anna, bruno, send } = await createPairWithFullDisk()

    await send(bruno, 'Lunch?')

    expect(anna.select(selectHasWriteFailure)).toBe(true)
  })

  it('catches up without a restart once there is room', async () => {
    const { anna, bruno, groupId, send, settle } = await createPairWithFullDisk()
    await send(bruno, 'Lunch?')

    anna.platform.disk.isFull = false
    await settle()

    expect(await anna.readBodies(groupId)).toEqual(['Lunch?'])
    expect(anna.select(selectHasWriteFailure)).toBe(false)
  })

  it('starts and shows the stored messages', async () => {
    const { anna, bruno, groupId, send } = await createPair()
    await send(bruno, 'Lunch?')

    anna.platform.disk.isFull = true
    await anna.restart()

    expect(anna.select(selectAppStatus)).toBe('ready')
    expect(await anna.readBodies(groupId)).toEqual(['Lunch?'])
  })

  it('refuses a new group and does not list it', async () => {
    const { anna } = await createPairWithFullDisk()

    await expect(anna.dispatch(createGroup('Family'))).rejects.toThrow('disk is full')

    expect(anna.select(selectGroups)).toHaveLength(1)
  })

  it('still sends an SOS', async () => {
    const { anna, bruno, groupId, settle } = await createPairWithFullDisk()

    await Promise.allSettled([anna.dispatch(startSos(groupId)), settle()])

    expect(bruno.select(selectIncomingSosAlerts)).toHaveLength(1)
  })

  it('still cancels an SOS', async () => {
    const { anna, bruno, groupId, settle } = await createPair()
    await Promise.all([anna.dispatch(startSos(groupId)), settle()])

    anna.platform.disk.isFull = true
    await Promise.allSettled([anna.dispatch(cancelSos()), settle()])

    expect(bruno.select(selectIncomingSosAlerts)).toEqual([])
  })
})

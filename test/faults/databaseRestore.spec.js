import { selectMembers } from '../../src/store/members'
import { leaveGroup } from '../../src/store/groups'

import { createPair } from './support'

describe('after the server is restored from a backup', () => {
  it('delivers a lost message to a member who was offline', async () => {
    const { world, anna, bruno, groupId, send, settle } = await createPair()
    const backup = world.server.takeSnapshot()
    bruno.setInternet(false)
    await send(anna, 'Lunch?')

    world.server.restoreSnapshot(backup)
    bruno.setInternet(true)
    await settle()

    expect(await bruno.readBodies(groupId)).toEqual(['Lunch?'])
  })

  it('does not repeat a message that a member already has', async () => {
    const { world, anna, bruno, groupId, send, settle } = await createPair()
    await send(anna, 'Before the backup')
    const backup = world.server.takeSnapshot()
    await send(anna, 'After the backup')

    world.server.restoreSnapshot(backup)
    await settle()

    expect(await bruno.readBodies(groupId)).toEqual(['Before the backup', 'After the backup'])
  })

  it('delivers a lost receipt to a sender who was offline', async () => {
    const { world, anna, bruno, send, settle, readReachedCounts } = await createPair()
    bruno.setInternet(false)
    await send(anna, 'Lunch?')
    const backup = world.server.takeSnapshot()
    anna.setInternet(false)
    bruno.setInternet(true)
    await settle()

    world.server.restoreSnapshot(backup)
    anna.setInternet(true)
    await settle()

    expect(await readReachedCounts(anna)).toEqual(['1/1'])
  })

  it('skips nothing when the new log has grown past an old cursor', async () => {
    const { world, anna, bruno, groupId, send, settle } = await createPair()
    const backup = world.server.takeSnapshot()
    await send(anna, 'One')
    bruno.setInternet(false)

    world.server.restoreSnapshot(backup)
    for (const text of ['Two', 'Three', 'Four']) await send(anna, text)
    bruno.setInternet(true)
    await settle()

    expect(await bruno.readBodies(groupId)).toEqual(['One', 'Two', 'Three', 'Four'])
  })

  it('recovers from a shorter log even when the epochs were not rotated', async () => {
    const { world, anna, bruno, groupId, send, settle } = await createPair()
    const backup = world.server.takeSnapshot()
    bruno.setInternet(false)
    await send(anna, 'Lunch?')

    world.server.restoreSnapshot(backup, { rotateEpochs: false })
    bruno.setInternet(true)
    await settle()

    expect(await bruno.readBodies(groupId)).toEqual(['Lunch?'])
  })

  it('registers a device that is newer than the backup again', async () => {
    const { world, anna, groupId, send } = await createPair()
    const backup = world.server.takeSnapshot()
    const carla = await world.addPhone({ name: 'Carla' })
    await world.invite(groupId, anna, carla)

    world.server.restoreSnapshot(backup)
    await send(carla, 'Hello')

    expect(await anna.readBodies(groupId)).toEqual(['Hello'])
  })

  it('does not bring back a member who left after the backup', async () => {
    const { world, anna, bruno, groupId, settle } = await createPair()
    const backup = world.server.takeSnapshot()
    await world.clock.runUntil(bruno.dispatch(leaveGroup(groupId)))
    await settle()

    world.server.restoreSnapshot(backup)
    await settle()

    expect(anna.select(selectMembers, groupId)).toEqual([])
  })
})

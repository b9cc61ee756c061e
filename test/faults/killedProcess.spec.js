import { killAtWrite } from '../../dev/faults/killAtWrite'
import { parseInvite } from '../../src/protocol/invite'
import { deleteAllData, selectAppStatus } from '../../src/store/app'
import { createGroup, getInviteLink, joinGroup, leaveGroup, selectGroups } from '../../src/store/groups'
import { selectMembers } from '../../src/store/members'
import { sendText } from '../../src/store/outbox'
import { selectIsOnboarded } from '../../src/store/profile'
import { cancelSos, selectIncomingSosAlerts, selectSosSession, startSos } from '../../src/store/sos'
import { SECOND_MS } from '../../src/tools/durations'

import { createPair } from './support'

const MAX_WRITE_COUNT = 60

/**
 * Repeats `act` on a new pair, and kills Anna's phone before or after its first write, its second, and so on until
 * `act` completes unharmed. Each time the phone restarts and `check` runs.
 */
async function killAtEveryWrite({ prepare = async () => {}, act, check }) {
  for (let writeNumber = 1; writeNumber <= MAX_WRITE_COUNT; writeNumber++) {
    for (const isWriteKept of [false, true]) {
      const pair = await createPair()
      await prepare(pair)
      let isCompleted = false

      const disarm = killAtWrite(pair.anna, writeNumber, { isWriteKept })
      act(pair).then(() => (isCompleted = true))
      await pair.world.clock.advance(SECOND_MS)
      disarm()
      if (pair.anna.isRunning()) return expect(writeNumber).toBeGreaterThan(1)

      await pair.anna.restart()
      await pair.world.clock.advance(SECOND_MS)
      expect(pair.anna.select(selectAppStatus)).toBe('ready')
      await check({ ...pair, isCompleted })
    }
  }
  throw new Error(`The action made more than ${MAX_WRITE_COUNT} writes`)
}

describe('a phone that is killed at any write', () => {
  it('delivers a text that it has accepted, once', async () => {
    await killAtEveryWrite({
      act: ({ anna, groupId }) => anna.dispatch(sendText(groupId, 'Lunch?')),
      async check({ anna, bruno, groupId, isCompleted }) {
        const ownBodies = await anna.readBodies(groupId)
        expect(isCompleted ? [['Lunch?']] : [['Lunch?'], []]).toContainEqual(ownBodies)
        expect(await bruno.readBodies(groupId)).toEqual(ownBodies)
      }
    })
  })

  it('never reuses a message counter', async () => {
    await killAtEveryWrite({
      act: ({ anna, groupId }) => anna.dispatch(sendText(groupId, 'First')),
      async check({ anna, bruno, groupId, send }) {
        await send(anna, 'Second')
        const counters = (await bruno.readMessages(groupId)).map((message) => message.counter)
        expect(new Set(counters).size).toBe(counters.length)
      }
    })
  })

  it('receives a text once and confirms it', async () => {
    await killAtEveryWrite({
      act: ({ bruno, groupId }) => bruno.dispatch(sendText(groupId, 'Lunch?')),
      async check({ anna, bruno, groupId, readReachedCounts }) {
        expect(await anna.readBodies(groupId)).toEqual(['Lunch?'])
        expect(await readReachedCounts(bruno)).toEqual(['1/1'])
      }
    })
  })

  it('has joined a group and is known in it, or has not joined', async () => {
    let otherGroupId
    await killAtEveryWrite({
      prepare: async ({ bruno }) => (otherGroupId = await bruno.dispatch(createGroup('Family'))),
      act: ({ anna, bruno }) =>
        anna.dispatch(joinGroup(parseInvite(bruno.dispatch(getInviteLink(otherGroupId))).invite)),
      check({ anna, bruno }) {
        const hasJoined = anna.select(selectGroups).some((group) => group.id === otherGroupId)
        const memberNames = bruno.select(selectMembers, otherGroupId).map((member) => member.displayName)
        expect(memberNames).toEqual(hasJoined ? ['Anna'] : [])
      }
    })
  })

  it('has left a group and keeps nothing of it, or is still a member', async () => {
    await killAtEveryWrite({
      prepare: ({ bruno, send }) => send(bruno, 'Lunch?'),
      act: ({ anna, groupId }) => anna.dispatch(leaveGroup(groupId)),
      async check({ anna, bruno, groupId }) {
        const isMember = anna.select(selectGroups).length === 1
        expect({
          hasMessages: (await anna.readMessages(groupId)).length > 0,
          hasKeys: [...anna.platform.secureStorage.values.keys()].some((name) => name.includes(groupId)),
          isListed: bruno.select(selectMembers, groupId).length > 0
        }).toEqual({ hasMessages: isMember, hasKeys: isMember, isListed: isMember })
      }
    })
  })

  it('keeps no message once deleting all data has removed the profile', async () => {
    await killAtEveryWrite({
      prepare: ({ bruno, send }) => send(bruno, 'Lunch?'),
      act: ({ anna }) => anna.dispatch(deleteAllData()),
      async check({ anna, groupId }) {
        const isRemoved = !anna.select(selectIsOnboarded)
        expect(isRemoved ? await anna.readMessages(groupId) : []).toEqual([])
      }
    })
  })

  it.each([
    ['starting', async () => {}, ({ anna, groupId }) => anna.dispatch(startSos(groupId))],
    [
      'cancelling',
      ({ world, anna, groupId }) => Promise.all([anna.dispatch(startSos(groupId)), world.clock.advance(SECOND_MS)]),
      ({ anna }) => anna.dispatch(cancelSos())
    ]
  ])('agrees with the group on whether its SOS is active, after %s it', async (_, prepare, act) => {
    await killAtEveryWrite({
      prepare,
      act,
      check({ anna, bruno }) {
        expect(bruno.select(selectIncomingSosAlerts)).toHaveLength(anna.select(selectSosSession) ? 1 : 0)
      }
    })
  })
})

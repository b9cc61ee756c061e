import { withoutInjectedErrors } from '../../dev/faults/injectedErrors'
import { createWorld } from '../../dev/world'
import { getReach } from '../../src/protocol/reach'
import { selectAllMembers } from '../../src/store/members'
import { sendText } from '../../src/store/outbox'
import { MINUTE_MS, SECOND_MS } from '../../src/tools/durations'

export function silenceStorageWarnings() {
  const warn = withoutInjectedErrors(console.warn)
  beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(warn))
}

/** Anna and Bruno, online in one group. `settle` waits longer than the longest retry delay. */
export async function createPair(phoneOptions) {
  const world = createWorld()
  const anna = await world.addPhone({ name: 'Anna', ...phoneOptions })
  const bruno = await world.addPhone({ name: 'Bruno' })
  const groupId = await world.createGroup('Alta Via 1', [anna, bruno])
  await world.clock.advance(SECOND_MS)

  const settle = () => world.clock.advance(3 * MINUTE_MS)

  async function send(phone, text) {
    await phone.dispatch(sendText(groupId, text))
    await settle()
  }

  /** "n/m" for each message that `phone` has sent. */
  async function readReachedCounts(phone) {
    const ownMessages = (await phone.readMessages(groupId)).filter((message) => message.isOwn)
    return ownMessages.map((message) => {
      const { reached, pending } = getReach(message, phone.select(selectAllMembers, groupId))
      return `${reached.length}/${reached.length + pending.length}`
    })
  }

  return { world, anna, bruno, groupId, settle, send, readReachedCounts }
}

import { createWorld } from '../../dev/world'
import { getFreshPosition } from '../../src/store/location'
import { selectGroup } from '../../src/store/groups'
import { selectSosAlert, startSos } from '../../src/store/sos'
import { SECOND_MS } from '../../src/tools/durations'

/** A world with one group. Each key of `phoneOptions` names a phone, and its value is passed to `addPhone`. */
export async function createSosGroup(phoneOptions = { anna: {}, bruno: {} }, world = createWorld()) {
  const phones = {}
  for (const [key, options] of Object.entries(phoneOptions)) {
    phones[key] = await world.addPhone({ name: key[0].toUpperCase() + key.slice(1), ...options })
  }
  const groupId = await world.createGroup('Alta Via 1', Object.values(phones))
  const getMemberId = (phone) => phone.select(selectGroup, groupId).memberId

  return {
    ...phones,
    world,
    clock: world.clock,
    groupId,
    getMemberId,
    /** Starts an SOS after taking a fix, as the SOS screen does, and lets the first alert arrive by internet. */
    async raiseSos(phone) {
      await world.clock.runUntil(phone.dispatch(getFreshPosition()))
      await phone.dispatch(startSos(groupId))
      await world.clock.advance(SECOND_MS)
    },
    /** What `reader`'s phone knows of `author`'s latest SOS. */
    getAlert: (reader, author) => reader.select(selectSosAlert, groupId, getMemberId(author)),
    readKind: async (phone, kind) => (await phone.readMessages(groupId)).filter((message) => message.kind === kind)
  }
}

/** The seconds between consecutive arrivals of `messages`. */
export function getArrivalGaps(messages) {
  return messages
    .slice(1)
    .map((message, index) => Math.round((message.receivedAt - messages[index].receivedAt) / SECOND_MS))
}

import { createWorld } from '../../dev/world'
import { selectReach } from '../../src/store/messages'
import { getRadioChannelUrl, selectTracker } from '../../src/store/tracker'
import { MINUTE_MS } from '../../src/tools/durations'

const NAMES = ['Anna', 'Bruno', 'Carla', 'Dario']

/**
 * A world on a virtual clock with one group, formed while everyone was online. Each element of `phoneOptions`
 * is passed to `addPhone`; `hasInternet: false` takes effect once the members know each other.
 */
export async function createGroupWorld(phoneOptions, worldOptions) {
  const world = createWorld(worldOptions)
  const phones = []
  for (const [index, options] of phoneOptions.entries()) {
    phones.push(await world.addPhone({ name: NAMES[index], ...options, hasInternet: true }))
  }
  const groupId = await world.createGroup('Alta Via 1', phones)
  // Profiles and first summaries leave the air.
  await world.clock.advance(2 * MINUTE_MS)
  phones.forEach((phone, index) => phone.setInternet(phoneOptions[index].hasInternet ?? true))
  return { world, clock: world.clock, mesh: world.mesh, server: world.server, phones, groupId }
}

export const ONLINE = {}
export const OFFLINE = { hasInternet: false }
export const RADIO_ONLY = { tracker: true, hasInternet: false }
export const BOTH_ROUTES = { tracker: true }

export const readLastMessage = async (phone, groupId) => (await phone.readMessages(groupId)).at(-1)

/** "n/m" for the phone's last message. */
export async function readLastReach(phone, groupId) {
  const { reachedCount, totalCount } = phone.select(selectReach, await readLastMessage(phone, groupId))
  return `${reachedCount}/${totalCount}`
}

/** A companion who has scanned the group's radio channel. */
export function addCompanion({ mesh, groupId }, phone, name = 'Hans') {
  const companion = mesh.addCompanion({ name })
  companion.joinFromUrl(phone.dispatch(getRadioChannelUrl(groupId, phone.select(selectTracker))))
  return companion
}

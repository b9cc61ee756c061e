// Members and radio nodes around Nuvolau, in the Dolomites, for the map screenshots and screen tests.
import { createGroup } from '../src/store/groups'
import { updateMember } from '../src/store/members'
import { updateGroup } from '../src/store/messages'
import { nodesReported } from '../src/store/nodes'
import { MINUTE_MS } from '../src/tools/durations'

import { createSeededRandom } from './mesh/seededRandom'

export const OWN_POSITION = { lat: 46.49962, lon: 12.04058, altitude: 2413, accuracy: 6 }

const METERS_PER_DEGREE = 111_195

export const SAMPLE_MEMBERS = [
  { name: 'Pierre', meters: 510, bearing: 250, ageMinutes: 48, route: 'radio' },
  { name: 'Lena', meters: 610, bearing: 35, ageMinutes: 2, route: 'internet' },
  { name: 'Inés', meters: 650, bearing: 39, ageMinutes: 3, route: 'radio' },
  { name: 'Marco', meters: 1200, bearing: 342, ageMinutes: 12, route: 'internet' },
  { name: 'Hans', meters: 1300, bearing: 34, ageMinutes: 5, route: 'radio' }
]

export const SAMPLE_NODES = [
  { shortName: 'LENA', longName: 'Lena', meters: 610, bearing: 20, ageMinutes: 1, snr: 9.5, rssi: -78 },
  { shortName: 'RF5T', longName: 'Rifugio Cinque Torri', meters: 1100, bearing: 62, ageMinutes: 4, snr: 4, rssi: -96 },
  {
    shortName: 'MRCO',
    longName: 'Marco',
    meters: 1200,
    bearing: 335,
    ageMinutes: 12,
    snr: -3.5,
    rssi: -108,
    hopCount: 2
  },
  { shortName: 'C41E', longName: 'Meshtastic c41e', ageMinutes: 130, snr: -14, rssi: -121 }
]

const NAMES = ['Maximiliane von Hohenz', 'Giulia', 'Tommaso', 'Chiara', 'Jürgen', 'Éloïse', 'Paolo', 'Nuria', '🦊 Fox']

/** The position `meters` from OWN_POSITION along `bearing`, or null without a distance. */
export function createPosition(clock, { meters, bearing, ageMinutes = 0, accuracy = 8 }) {
  if (meters === undefined) return null
  const radians = (bearing * Math.PI) / 180
  const degrees = meters / METERS_PER_DEGREE
  return {
    lat: OWN_POSITION.lat + degrees * Math.cos(radians),
    lon: OWN_POSITION.lon + (degrees * Math.sin(radians)) / Math.cos((OWN_POSITION.lat * Math.PI) / 180),
    altitude: 2255,
    accuracy,
    at: clock.now() - ageMinutes * MINUTE_MS
  }
}

/** `count` entries, up to `maxMeters` away, that serve as both members and nodes. */
export function createCrowd(count, maxMeters) {
  const random = createSeededRandom(count)
  return Array.from({ length: count }, (_, index) => ({
    name: NAMES[index % NAMES.length],
    shortName: random.nextUint32().toString(16).slice(-4).toUpperCase(),
    longName: `${NAMES[index % NAMES.length]} T-Echo`,
    meters: index % 10 === 9 ? undefined : 150 + random.nextFloat() * maxMeters,
    bearing: random.nextInteger(360),
    ageMinutes: random.nextInteger(index % 4 === 0 ? 300 : 25),
    route: index % 3 === 0 ? 'internet' : 'radio',
    snr: random.nextInteger(100) / 4 - 16,
    rssi: -70 - random.nextInteger(55)
  }))
}

export const getSampleMemberId = (index) => (0xa0000000 + index).toString(16)

export async function addMembers(phone, groupId, members) {
  await phone.dispatch(
    updateGroup(groupId, async (transaction) => {
      for (const [index, member] of members.entries()) {
        const position = createPosition(phone.platform.clock, member)
        await updateMember(transaction, getSampleMemberId(index), () => ({
          displayName: member.name,
          lastPosition: position && { ...position, route: member.route }
        }))
      }
    })
  )
}

/** Creates a group with `members` on `phone`, which stands at OWN_POSITION, and returns its id. */
export async function addMappedGroup(phone, members = SAMPLE_MEMBERS) {
  phone.platform.location.setPosition(OWN_POSITION)
  const groupId = await phone.dispatch(createGroup('Alta Via 1'))
  await addMembers(phone, groupId, members)
  return groupId
}

/** Reports `nodes` to `phone`, which stands at OWN_POSITION. */
export function addNodes(phone, nodes = SAMPLE_NODES) {
  const { clock, location } = phone.platform
  location.setPosition(OWN_POSITION)
  const toNode = ({ shortName, longName, snr, rssi, hopCount = 0, ...placement }, index) => ({
    nodeNumber: 0x4a7fc41b + index,
    shortName,
    longName,
    snr,
    rssi,
    hopCount,
    position: createPosition(clock, placement),
    lastHeardAt: clock.now() - placement.ageMinutes * MINUTE_MS
  })
  phone.dispatch(nodesReported(nodes.map(toNode)))
}

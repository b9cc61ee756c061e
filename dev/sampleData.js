import { getRadioChannelUrl, selectTracker } from '../src/store/tracker'

/** Points around the Nuvolau, on the Alta Via 1. */
export const SAMPLE_POSITIONS = {
  giulia: { lat: 46.49962, lon: 12.04058, altitude: 2413, accuracy: 6 },
  marco: { lat: 46.51018, lon: 12.03712, altitude: 2255, accuracy: 8 },
  lena: { lat: 46.50481, lon: 12.04318, altitude: 2338, accuracy: 5 },
  ines: { lat: 46.50512, lon: 12.04352, altitude: 2331, accuracy: 9 },
  pierre: { lat: 46.5039, lon: 12.04617, altitude: 2296, accuracy: 12 },
  hans: { lat: 46.50942, lon: 12.04985, altitude: 2180, accuracy: 10 }
}

const MEMBER_NAMES = { giulia: 'Giulia', marco: 'Marco', lena: 'Lena', ines: 'Inés', pierre: 'Pierre' }

/**
 * The group "Alta Via 1", with no messages: `{ groupId, giulia, marco, lena, ines, pierre, hans }`. Giulia's phone is
 * in `language`. The phones named in `trackers` have a tracker; when Giulia has one, Hans is a companion on the channel.
 */
export async function createAltaVia(world, { language, trackers = [], adapters } = {}) {
  const phones = {}
  for (const [key, name] of Object.entries(MEMBER_NAMES)) {
    const ownOptions = key === 'giulia' ? { language, adapters } : {}
    phones[key] = await world.addPhone({ name, tracker: trackers.includes(key), ...ownOptions })
    phones[key].platform.location.setPosition(SAMPLE_POSITIONS[key])
  }
  const groupId = await world.createGroup('Alta Via 1', Object.values(phones))
  if (!phones.giulia.tracker) return { groupId, ...phones }

  const hans = world.mesh.addCompanion({ name: 'Hans' })
  hans.joinFromUrl(phones.giulia.dispatch(getRadioChannelUrl(groupId, phones.giulia.select(selectTracker))))
  hans.announceName()
  await world.clock.advance(10_000)
  return { groupId, ...phones, hans }
}

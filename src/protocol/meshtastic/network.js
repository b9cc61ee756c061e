import { DEFAULT_PRESET } from './presets'
import { DEFAULT_REGION } from './regions'

const hasNetwork = (holder) => Boolean(holder?.region && holder.preset)

/**
 * The first member whose tracker cannot hear `tracker`, as `{ member, setting: 'region' | 'preset', value }`, or null.
 * Until a member has reported a tracker, the settings in the group's invite are compared, and `member` is null.
 */
export function findNetworkMismatch(tracker, group, members) {
  if (!hasNetwork(tracker)) return null
  const holders = (members.some(hasNetwork) ? members : [group]).filter(hasNetwork)
  for (const holder of holders) {
    const setting = ['region', 'preset'].find((name) => holder[name] !== tracker[name])
    if (setting) return { member: holder === group ? null : holder, setting, value: holder[setting] }
  }
  return null
}

/** The region and preset that a newcomer's tracker needs. */
export function getGroupNetwork(tracker, group, members) {
  const holder = [tracker, ...members, group].find(hasNetwork)
  return { region: holder?.region ?? DEFAULT_REGION, preset: holder?.preset ?? DEFAULT_PRESET }
}

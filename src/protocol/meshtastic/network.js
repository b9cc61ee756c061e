import { DEFAULT_PRESET } from './presets'
import { DEFAULT_REGION } from './regions'

const hasNetwork = (holder) => Boolean(holder?.region && holder.preset)

/**
 * The first member whose tracker cannot hear `tracker`, as `{ member, region, preset }`, or null. Until a member has
 * reported a tracker, the settings in the group's invite are compared instead, and `member` is null.
 */
export function findNetworkMismatch(tracker, group, members) {
  if (!hasNetwork(tracker)) return null
  const reports = members.filter(hasNetwork).map((member) => ({ member, region: member.region, preset: member.preset }))
  if (reports.length === 0 && hasNetwork(group))
    reports.push({ member: null, region: group.region, preset: group.preset })
  return reports.find(({ region, preset }) => region !== tracker.region || preset !== tracker.preset) ?? null
}

/** The region and preset that a newcomer's tracker needs. */
export function getGroupNetwork(tracker, group, members) {
  const holder = [tracker, ...members, group].find(hasNetwork)
  return { region: holder?.region ?? DEFAULT_REGION, preset: holder?.preset ?? DEFAULT_PRESET }
}

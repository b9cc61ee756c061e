import { getMemberName } from '../../i18n'
import { CUSTOM_PRESET, findPreset } from '../../protocol/meshtastic/presets'
import { findRegion } from '../../protocol/meshtastic/regions'

const EXPLAINED_REASONS = [
  'bluetoothOff',
  'disconnected',
  'licensed',
  'managed',
  'notApplied',
  'pairingFailed',
  'slotsFull',
  'staleBond',
  'timeout'
]

/** "Italy / EU · 868 MHz". A region that setup does not offer keeps the firmware's name. */
export function describeRegion(t, regionName) {
  if (regionName === null) return t('tracker:network.noRegion')
  const megahertz = findRegion(regionName)?.megahertz
  if (!megahertz) return regionName
  const [areaCode] = regionName.split('_')
  return t('tracker:network.band', { area: t(`tracker:areas.${areaCode}`), megahertz })
}

export const describePreset = (t, presetName) =>
  presetName === CUSTOM_PRESET ? t('tracker:network.customPreset') : (findPreset(presetName)?.channelName ?? presetName)

export const describeChannel = (t, channel) =>
  channel.groupName ?? (channel.name || t(channel.isPublic ? 'tracker:channels.public' : 'tracker:channels.unnamed'))

export function describeMismatch(t, { member, setting, value }) {
  const network = setting === 'region' ? describeRegion(t, value) : describePreset(t, value)
  return member
    ? t('tracker:mismatch.member', { name: getMemberName(t, member), network })
    : t('tracker:mismatch.invite', { network })
}

export const describeError = (t, { reason }) =>
  EXPLAINED_REASONS.includes(reason) ? t(`tracker:errors.${reason}`) : t('tracker:errors.failed')

export const DEFAULT_PRESET = 'LONG_FAST'

/** Reported for a tracker whose modem parameters are set by hand. */
export const CUSTOM_PRESET = 'CUSTOM'

// `code` is the ModemPreset on the wire. `channelName` is the name that the firmware gives an unnamed channel.
const PRESETS = [
  ['LONG_FAST', 0, 'LongFast', 250, 11, 5],
  ['LONG_SLOW', 1, 'LongSlow', 125, 12, 8],
  ['MEDIUM_SLOW', 3, 'MediumSlow', 250, 10, 5],
  ['MEDIUM_FAST', 4, 'MediumFast', 250, 9, 5],
  ['SHORT_SLOW', 5, 'ShortSlow', 250, 8, 5],
  ['SHORT_FAST', 6, 'ShortFast', 250, 7, 5],
  ['LONG_MODERATE', 7, 'LongMod', 125, 11, 8],
  ['SHORT_TURBO', 8, 'ShortTurbo', 500, 7, 5],
  ['LONG_TURBO', 9, 'LongTurbo', 500, 11, 8],
  ['LITE_FAST', 10, 'LiteFast', 125, 9, 5],
  ['LITE_SLOW', 11, 'LiteSlow', 125, 10, 5],
  ['NARROW_FAST', 12, 'NarrowFast', 62.5, 7, 6],
  ['NARROW_SLOW', 13, 'NarrowSlow', 62.5, 8, 6],
  ['TINY_FAST', 14, 'TinyFast', 15.6, 7, 5],
  ['TINY_SLOW', 15, 'TinySlow', 15.6, 8, 6],
  ['MEDIUM_TURBO', 16, 'MediumTurbo', 500, 9, 5]
].map(([name, code, channelName, bandwidth, spreadFactor, codingRate]) => ({
  name,
  code,
  channelName,
  bandwidth,
  spreadFactor,
  codingRate
}))

const MAX_UNIVERSAL_PRESET_CODE = 7
const EU_868_BANDWIDTH_KHZ = 250

export const findPreset = (name) => PRESETS.find((preset) => preset.name === name)

export const getPresetName = (code) => PRESETS.find((preset) => preset.code === code)?.name ?? `PRESET_${code}`

/** Whether firmware 2.7 and 2.8 accept the preset in every region that setup offers. */
export const isUniversalPreset = (name) => findPreset(name)?.code <= MAX_UNIVERSAL_PRESET_CODE

/** Elsewhere, a hash of the primary channel's name selects one of several frequencies. */
export const hasSingleFrequency = ({ region, preset }) =>
  region === 'EU_868' && findPreset(preset)?.bandwidth === EU_868_BANDWIDTH_KHZ

export const isDefaultChannelName = (name, preset) => name === '' || name === findPreset(preset)?.channelName

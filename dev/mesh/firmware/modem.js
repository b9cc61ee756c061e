import { Preset, Region } from '../protobuf'

const PREAMBLE_SYMBOL_COUNT = 16
const SYNC_AND_HEADER_SYMBOL_COUNT = 12.25
const LOW_DATA_RATE_SYMBOL_MS = 16
const TURNAROUND_MS = 7.6

const PRESETS = {
  [Preset.LONG_FAST]: { name: 'LongFast', spreadFactor: 11, bandwidthKhz: 250, codingRate: 5 },
  [Preset.LONG_SLOW]: { name: 'LongSlow', spreadFactor: 12, bandwidthKhz: 125, codingRate: 8 },
  [Preset.LONG_MODERATE]: { name: 'LongMod', spreadFactor: 11, bandwidthKhz: 125, codingRate: 8 },
  [Preset.LONG_TURBO]: { name: 'LongTurbo', spreadFactor: 11, bandwidthKhz: 500, codingRate: 8 },
  [Preset.MEDIUM_SLOW]: { name: 'MediumSlow', spreadFactor: 10, bandwidthKhz: 250, codingRate: 5 },
  [Preset.MEDIUM_FAST]: { name: 'MediumFast', spreadFactor: 9, bandwidthKhz: 250, codingRate: 5 },
  [Preset.SHORT_SLOW]: { name: 'ShortSlow', spreadFactor: 8, bandwidthKhz: 250, codingRate: 5 },
  [Preset.SHORT_FAST]: { name: 'ShortFast', spreadFactor: 7, bandwidthKhz: 250, codingRate: 5 },
  [Preset.SHORT_TURBO]: { name: 'ShortTurbo', spreadFactor: 7, bandwidthKhz: 500, codingRate: 5 }
}

const DUTY_CYCLE_PERCENTS = { [Region.EU_868]: 10, [Region.EU_433]: 10, [Region.UA_433]: 10, [Region.UA_868]: 1 }

const getPreset = (lora) => PRESETS[lora.modemPreset] ?? PRESETS[Preset.LONG_FAST]
const getSymbolMs = ({ spreadFactor, bandwidthKhz }) => 2 ** spreadFactor / bandwidthKhz

export const getPresetName = (lora) => (lora.usePreset ? getPreset(lora).name : 'Custom')
export const getDutyCyclePercent = (lora) => (lora.overrideDutyCycle ? 100 : (DUTY_CYCLE_PERCENTS[lora.region] ?? 100))

/** The LoRa time on air of a frame of `byteLength` bytes, with an explicit header and a CRC. */
export function getAirtimeMs(lora, byteLength) {
  const preset = getPreset(lora)
  const symbolMs = getSymbolMs(preset)
  const bitsPerBlock = 4 * (preset.spreadFactor - (symbolMs >= LOW_DATA_RATE_SYMBOL_MS ? 2 : 0))
  const blockCount = Math.ceil((8 * byteLength - 4 * preset.spreadFactor + 44) / bitsPerBlock)
  return Math.round(symbolMs * (PREAMBLE_SYMBOL_COUNT + SYNC_AND_HEADER_SYMBOL_COUNT + blockCount * preset.codingRate))
}

/** The time that channel activity detection needs to notice a transmission. */
export const getDetectionMs = (lora) => 2.5 * getSymbolMs(getPreset(lora))

export const getSlotMs = (lora, firmware) =>
  Math.floor((firmware.cadSymbolCount + 0.5) * getSymbolMs(getPreset(lora)) + TURNAROUND_MS)

/**
 * Nodes hear each other when their tunings are equal. EU_868 has one 250 kHz frequency slot; elsewhere the slot
 * follows `channel_num` or the primary channel's name.
 */
export function getTuning(lora, primaryChannelName) {
  const hasOneSlot = lora.region === Region.EU_868 && getPreset(lora).bandwidthKhz === 250
  return [lora.region, getPresetName(lora), hasOneSlot ? 1 : lora.channelNum || primaryChannelName].join(':')
}

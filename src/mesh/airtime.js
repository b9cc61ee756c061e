import { DEFAULT_PRESET, findPreset, getPresetName } from '../protocol/meshtastic/presets'

// The radio header and the protobuf framing of `Data`.
const FRAME_OVERHEAD_BYTE_LENGTH = 22
const MAX_ONE_BYTE_VARINT = 127
// A preamble of 16 symbols, 4.25 for synchronization and 8 for the first block.
const FIXED_SYMBOL_COUNT = 28.25
const LOW_DATA_RATE_SYMBOL_MS = 16

function getModemParameters(lora) {
  if (lora && !lora.usePreset && lora.bandwidth > 0 && lora.spreadFactor > 0) return lora
  return findPreset(getPresetName(lora?.modemPreset)) ?? findPreset(DEFAULT_PRESET)
}

/** Time on air of one transmission under the LoRa section `lora`, or under the default preset without one. */
export function getAirtimeMs(lora, payloadByteLength) {
  const { bandwidth, spreadFactor, codingRate } = getModemParameters(lora)
  const frameByteLength =
    payloadByteLength + FRAME_OVERHEAD_BYTE_LENGTH + (payloadByteLength > MAX_ONE_BYTE_VARINT ? 1 : 0)
  const symbolMs = 2 ** spreadFactor / bandwidth
  const bitsPerSymbol = symbolMs >= LOW_DATA_RATE_SYMBOL_MS ? spreadFactor - 2 : spreadFactor
  const blockCount = Math.ceil((8 * frameByteLength - 4 * spreadFactor + 44) / (4 * bitsPerSymbol))
  return Math.round(symbolMs * (FIXED_SYMBOL_COUNT + codingRate * blockCount))
}

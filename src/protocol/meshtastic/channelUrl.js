import { create, toBinary } from '@bufbuild/protobuf'
import { AppOnly } from '@meshtastic/protobufs'

import { toBase64url } from '../../tools/bytes'
import { DEFAULT_PRESET, findPreset } from './presets'
import { DEFAULT_REGION, findRegion } from './regions'
import { DEFAULT_HOP_LIMIT } from './setup'

/**
 * The link that adds one channel to a tracker in the Meshtastic apps and keeps its other channels.
 * The default `positionPrecision` of 0 leaves the importer's position sharing off.
 */
export function getAddChannelUrl({ name, psk, region, preset, positionPrecision = 0 }) {
  const channelSet = create(AppOnly.ChannelSetSchema, {
    settings: [{ name, psk, moduleSettings: { positionPrecision } }],
    // The Python client writes this section even in add mode, and would blank the tracker's if it were absent.
    loraConfig: {
      usePreset: true,
      modemPreset: (findPreset(preset) ?? findPreset(DEFAULT_PRESET)).code,
      region: (findRegion(region) ?? findRegion(DEFAULT_REGION)).code,
      hopLimit: DEFAULT_HOP_LIMIT,
      txEnabled: true,
      sx126xRxBoostedGain: true
    }
  })
  return `https://meshtastic.org/e/?add=true#${toBase64url(toBinary(AppOnly.ChannelSetSchema, channelSet))}`
}

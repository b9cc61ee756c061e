export const DEFAULT_REGION = 'EU_868'

// `code` is the RegionCode on the wire. Regions with `megahertz` exist on firmware 2.7 and 2.8 and need no licence.
const REGIONS = [
  { name: 'EU_868', code: 3, megahertz: 868 },
  { name: 'EU_433', code: 2, megahertz: 433 },
  { name: 'US', code: 1, megahertz: 915 },
  { name: 'ANZ', code: 6, megahertz: 915 },
  { name: 'ANZ_433', code: 22, megahertz: 433 },
  { name: 'NZ_865', code: 11, megahertz: 865 },
  { name: 'BR_902', code: 26, megahertz: 902 },
  { name: 'CN', code: 4, megahertz: 470 },
  { name: 'IN', code: 10, megahertz: 865 },
  { name: 'JP', code: 5, megahertz: 920 },
  { name: 'KR', code: 7, megahertz: 920 },
  { name: 'KZ_433', code: 23, megahertz: 433 },
  { name: 'KZ_863', code: 24, megahertz: 863 },
  { name: 'MY_433', code: 16, megahertz: 433 },
  { name: 'MY_919', code: 17, megahertz: 919 },
  { name: 'NP_865', code: 25, megahertz: 865 },
  { name: 'PH_433', code: 19, megahertz: 433 },
  { name: 'PH_868', code: 20, megahertz: 868 },
  { name: 'PH_915', code: 21, megahertz: 915 },
  { name: 'RU', code: 9, megahertz: 869 },
  { name: 'SG_923', code: 18, megahertz: 923 },
  { name: 'TH', code: 12, megahertz: 920 },
  { name: 'TW', code: 8, megahertz: 920 },
  { name: 'UA_433', code: 14, megahertz: 433 },
  { name: 'LORA_24', code: 13 },
  { name: 'UA_868', code: 15 },
  { name: 'EU_866', code: 29 },
  { name: 'EU_N_868', code: 32 }
]

export const SETUP_REGIONS = REGIONS.filter((region) => region.megahertz)

export const findRegion = (name) => REGIONS.find((region) => region.name === name)

/** Null for UNSET (0), the factory state in which a tracker cannot transmit. */
export function getRegionName(code) {
  if (code === 0) return null
  return REGIONS.find((region) => region.code === code)?.name ?? `REGION_${code}`
}

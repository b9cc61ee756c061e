const MINUTE_MS = 60_000

const toOrdinal = (version) =>
  version
    .split('.')
    .slice(0, 3)
    .reduce((ordinal, part) => ordinal * 1000 + Number(part), 0)

/** Returns what differs between the firmware releases from 2.7.4 to 2.8.4, on an nRF52840 board. */
export function describeFirmware(version) {
  const isAtLeast = (minimum) => toOrdinal(version) >= toOrdinal(minimum)
  const isVersion28 = isAtLeast('2.8.0')
  return {
    version,
    isVersion28,
    dropsRecentTextIds: isAtLeast('2.7.18'),
    resendsMyInfo: isAtLeast('2.8.1'),
    reportsEveryRateLimit: isAtLeast('2.8.3'),
    relaysTextAfterOneDuplicate: isAtLeast('2.8.3'),
    cadSymbolCount: isAtLeast('2.8.2') ? 4 : 2,
    toPhoneQueueLength: isVersion28 ? 16 : 32,
    packetHistoryLength: isVersion28 ? 240 : 160,
    moduleConfigCount: isVersion28 ? 17 : 16,
    directAttemptCount: isVersion28 ? 5 : 3,
    factoryPositionPrecision: isVersion28 ? 0 : 13,
    maxLongNameByteLength: isVersion28 ? 24 : 39,
    nodeInfoThrottleMs: (isVersion28 ? 30 : 10) * MINUTE_MS
  }
}

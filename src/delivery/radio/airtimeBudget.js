import { HOUR_MS, MINUTE_MS } from '../../tools/durations'

// The tracker reports its airtime once a minute, so a report can lack the packets of the last one.
const REPORT_DELAY_MS = MINUTE_MS

const sumAirtime = (transmissions) => transmissions.reduce((total, { airtimeMs }) => total + airtimeMs, 0)

/** Estimates the tracker's share of the last hour on air. Its own figure also counts relays and positions. */
export function createAirtimeBudget(clock, meshLink) {
  let transmissions = []

  return {
    record(airtimeMs) {
      transmissions.push({ at: clock.now(), airtimeMs })
    },
    getUsedPercent() {
      const getAgeMs = ({ at }) => Math.abs(clock.now() - at)
      transmissions = transmissions.filter((transmission) => getAgeMs(transmission) < HOUR_MS)
      const unreportedMs = sumAirtime(transmissions.filter((transmission) => getAgeMs(transmission) < REPORT_DELAY_MS))
      const reportedMs = ((meshLink.getState().airUtilTx ?? 0) / 100) * HOUR_MS
      return (100 * Math.max(sumAirtime(transmissions), reportedMs + unreportedMs)) / HOUR_MS
    }
  }
}

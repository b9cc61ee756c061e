const HOUR_MS = 3_600_000
const MINUTE_MS = 60_000

function createSlidingWindow(clock, windowMs) {
  const entries = []
  let totalMs = 0

  function dropExpiredEntries() {
    while (entries.length > 0 && entries[0].at <= clock.now() - windowMs) totalMs -= entries.shift().airtimeMs
  }

  return {
    add(airtimeMs) {
      dropExpiredEntries()
      entries.push({ at: clock.now(), airtimeMs })
      totalMs += airtimeMs
    },
    getPercent() {
      dropExpiredEntries()
      return (100 * totalMs) / windowMs
    }
  }
}

/** Own transmissions over the last hour, and all traffic over the last minute (airtime.cpp). */
export function createAirtimeMeter({ clock, faults }) {
  const ownWindow = createSlidingWindow(clock, HOUR_MS)
  const channelWindow = createSlidingWindow(clock, MINUTE_MS)
  return {
    recordTransmission(airtimeMs) {
      ownWindow.add(airtimeMs)
      channelWindow.add(airtimeMs)
    },
    recordReception: channelWindow.add,
    getTransmitPercent: () => ownWindow.getPercent() + faults.extraTransmitPercent,
    getChannelPercent: channelWindow.getPercent
  }
}

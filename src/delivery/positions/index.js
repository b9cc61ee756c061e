import { startPositionReports } from './positionReports'
import { startTrackerPositionFeed } from './trackerPositionFeed'

/** The two cases in which the phone's position leaves it periodically. The user asks for each of them. */
export function startPositionService(context) {
  const stopFunctions = [startPositionReports(context), startTrackerPositionFeed(context)]
  return { stop: () => stopFunctions.forEach((stop) => stop()) }
}

// A set of message counters as inclusive `[low, high]` ranges, highest first. Ranges are never expanded:
// a frame can state one with billions of counters.

export const MAX_RANGE_COUNT = 16

/** The highest `MAX_RANGE_COUNT` ranges of `counters`. */
export function toRanges(counters) {
  const ranges = []
  for (const counter of [...new Set(counters)].sort((first, second) => second - first)) {
    if (ranges.at(-1)?.[0] === counter + 1) ranges.at(-1)[0] = counter
    else ranges.push([counter, counter])
  }
  return ranges.slice(0, MAX_RANGE_COUNT)
}

export const includesCounter = (ranges, counter) => ranges.some(([low, high]) => low <= counter && counter <= high)

/** The highest counter in `ranges` that is not in the set `counters`, or null. */
export function findHighestMissing(ranges, counters) {
  for (const [low, high] of ranges) {
    for (let counter = high; counter >= low; counter -= 1) if (!counters.has(counter)) return counter
  }
  return null
}

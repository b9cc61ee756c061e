import { createI18n } from '../i18n'
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './durations'
import { createFormatter } from './format'

// A Saturday, in the local time zone.
const NOW = new Date(2027, 6, 10, 0, 30).getTime()

const getFormatter = (language) => createFormatter({ t: createI18n(language).t, language, clock: { now: () => NOW } })

test('times are 24-hour in English too', () => {
  expect(getFormatter('en').formatTime(new Date(2027, 6, 9, 15, 7).getTime())).toBe('15:07')
})

test.each([
  ['en', 10 * MINUTE_MS, 'Today'],
  ['en', HOUR_MS, 'Yesterday'],
  ['it', 5 * DAY_MS, 'Lunedì'],
  ['en', 7 * DAY_MS, '3 Jul'],
  ['de', 60 * DAY_MS, '11. Mai'],
  ['en', 365 * DAY_MS, '10 Jul 2026'],
  ['en', -2 * DAY_MS, '12 Jul']
])('in %s, the day %i ms ago is "%s"', (language, ageMs, expected) => {
  expect(getFormatter(language).formatDay(NOW - ageMs)).toBe(expected)
})

test.each([
  [-HOUR_MS, 'just now'],
  [59 * SECOND_MS, '59 s ago'],
  [12.9 * MINUTE_MS, '12 min ago'],
  [2 * HOUR_MS, '2 h ago'],
  [DAY_MS, '1 day ago'],
  [3 * DAY_MS, '3 days ago']
])('an age of %i ms is "%s"', (ageMs, expected) => {
  expect(getFormatter('en').formatAge(NOW - ageMs)).toBe(expected)
})

test.each([
  [45 * SECOND_MS, '45 s'],
  [20 * MINUTE_MS, '20 min'],
  [HOUR_MS, '1 h'],
  [65 * MINUTE_MS, '1 h 5 min'],
  [2 * DAY_MS, '2 days']
])('a duration of %i ms is "%s"', (durationMs, expected) => {
  expect(getFormatter('en').formatDuration(durationMs)).toBe(expected)
})

test.each([
  ['en', 42.4, '42 m'],
  ['en', 637, '640 m'],
  ['en', 996, '1 km'],
  ['de', 1234, '1,2 km'],
  ['en', 9960, '10 km']
])('in %s, %f m is "%s"', (language, meters, expected) => {
  expect(getFormatter(language).formatDistance(meters)).toBe(expected)
})

import { createI18n } from '../../i18n'
import { formatCoordinates } from './formatCoordinates'

it.each([
  ['en', { lat: 46.5039, lon: 12.04617 }, '46.50390° N, 12.04617° E'],
  ['en', { lat: -50.942331, lon: -73.406788 }, '50.94233° S, 73.40679° W'],
  ['de', { lat: 46.5039, lon: 12.04617 }, '46.50390° N, 12.04617° O'],
  ['es', { lat: 42.88056, lon: -8.54444 }, '42.88056° N, 8.54444° O']
])('formats in %s with a decimal point and hemisphere letters', (language, position, expected) => {
  expect(formatCoordinates(position, createI18n(language).t)).toBe(expected)
})

import { createI18n, LANGUAGES } from '../../i18n'
import { formatCoordinates } from './formatCoordinates'

// "O" means east in German and west in Italian, and the coordinates are read aloud across languages.
it.each(LANGUAGES)('uses a decimal point and N, S, E and W in $name', ({ code }) => {
  const { t } = createI18n(code)

  expect(formatCoordinates({ lat: 46.5039, lon: 12.04617 }, t)).toBe('46.50390° N, 12.04617° E')
  expect(formatCoordinates({ lat: -50.942331, lon: -73.406788 }, t)).toBe('50.94233° S, 73.40679° W')
})

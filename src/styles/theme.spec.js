import darkColors from './darkColors.json'
import lightColors from './lightColors.json'

const BODY_TEXT_PAIRS = [
  ['onSurface', 'surface'],
  ['onSurface', 'background'],
  ['onSurface', 'bubbleIncoming'],
  ['onSurface', 'bubbleOutgoing'],
  ['onSurfaceVariant', 'surface'],
  ['onSurfaceVariant', 'background']
]
const ACCENT_TOKENS = ['primary', 'error', 'sosText', 'radio', 'internet']

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors]
])('%s colours', (name, colors) => {
  const listPairsBelow = (contrast, pairs) => pairs.filter(([a, b]) => getContrast(colors[a], colors[b]) < contrast)

  test('body text has a contrast of 7', () => {
    expect(listPairsBelow(7, BODY_TEXT_PAIRS)).toEqual([])
  })

  test('accent text has a contrast of 4.5 on cards and on the background', () => {
    const pairs = ACCENT_TOKENS.flatMap((token) => [
      [token, 'surface'],
      [token, 'background']
    ])

    expect(listPairsBelow(4.5, pairs)).toEqual([])
  })

  test('each "on" colour has a contrast of 4.5 with its fill', () => {
    const pairs = Object.keys(colors)
      .map((fill) => [`on${fill[0].toUpperCase()}${fill.slice(1)}`, fill])
      .filter(([content]) => colors[content]?.startsWith('#'))

    expect(pairs.length).toBeGreaterThan(10)
    expect(listPairsBelow(4.5, pairs)).toEqual([])
  })

  test('avatar initials have a contrast of 4.5', () => {
    expect(colors.members.filter((color) => getContrast(color, colors.onMember) < 4.5)).toEqual([])
  })
})

test('both themes define the same tokens', () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors))
})

import fc from 'fast-check'

import { getUtf8Length } from '../../tools/bytes'
import { validateDisplayName } from '../names'
import { getOwnerNames, getSetupPreset } from './setup'

test.each([
  ['Giulia', 'Giulia', 'GIUL'],
  ['Nerina Valdè', 'Nerina Valdè', 'NV'],
  ['Éloïse', 'Éloïse', 'ÉLO'],
  ['🥾'.repeat(24), '🥾'.repeat(6), '🥾']
])('the owner names of %s are %s and %s', (displayName, longName, shortName) => {
  expect(getOwnerNames(displayName)).toEqual({ longName, shortName })
})

test('every valid display name gives owner names that the firmware accepts', () => {
  const displayNames = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 24 })
    .map((text) => validateDisplayName(text).value)
    .filter(Boolean)

  fc.assert(
    fc.property(displayNames, (displayName) => {
      const { longName, shortName } = getOwnerNames(displayName)
      expect(longName).toMatch(/\S/)
      expect(shortName).toMatch(/\S/)
      expect(getUtf8Length(longName)).toBeLessThanOrEqual(24)
      expect(getUtf8Length(shortName)).toBeLessThanOrEqual(4)
    }),
    { seed: 1 }
  )
})

test.each([
  ['another region', { region: 'US', preset: 'MEDIUM_FAST' }],
  ['a preset that EU_868 forbids', { region: 'EU_868', preset: 'SHORT_TURBO' }],
  ['an unknown preset', { region: 'EU_868', preset: 'FUTURE' }]
])('an invite with %s leaves the default preset', (_, group) => {
  expect(getSetupPreset([group], 'EU_868')).toBe('LONG_FAST')
})

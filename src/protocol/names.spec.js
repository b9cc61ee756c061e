import { validateDisplayName } from './names'

test.each([
  ['surrounding and repeated spaces', '  Anna \u00a0 Maria\n', 'Anna Maria'],
  ['decomposed accents', 'Ine\u0301s', 'Inés'],
  ['direction overrides', '\u202eAnna\u200b', 'Anna']
])('a name with %s is normalized', (_, text, value) => {
  expect(validateDisplayName(text)).toEqual({ value, error: null })
})

test('a name of invisible characters is empty', () => {
  expect(validateDisplayName('\u200b\u200d\u3164').error).toBe('empty')
})

test('a name of 25 characters is too long', () => {
  expect(validateDisplayName('a'.repeat(25)).error).toBe('tooLong')
})

test('one character with a thousand combining marks is too long', () => {
  expect(validateDisplayName(`a${'\u0301'.repeat(1000)}`).error).toBe('tooLong')
})

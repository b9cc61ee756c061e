import fc from 'fast-check'

import { decodeUtf8, encodeUtf8, fromBase64url, toBase64url } from '../tools/bytes'
import { createInviteLink, parseInvite } from './invite'
import { validateGroupName } from './names'
import vectors from './vectors.json'

const ORIGIN = 'https://cordata.example'
const invite = {
  groupId: vectors.groupId,
  name: 'Via Test',
  keyB64: vectors.key,
  radioChannelName: 'ViaTest1a2b',
  radioPskB64: vectors.psk,
  region: null,
  preset: null
}
const payload = JSON.parse(decodeUtf8(fromBase64url(vectors.inviteLink.split('#')[1])))

const parseChanged = (changes) =>
  parseInvite(`${ORIGIN}/join#${toBase64url(encodeUtf8(JSON.stringify({ ...payload, ...changes })))}`)

test('the link matches its vector', () => {
  expect(createInviteLink(ORIGIN, invite)).toBe(vectors.inviteLink)
})

test('an invite with any valid name survives any text after its link', () => {
  const names = fc
    .string({
      unit: fc.oneof(fc.constantFrom('}', '"', '\\'), fc.string({ unit: 'grapheme', maxLength: 1 })),
      maxLength: 20
    })
    .map(validateGroupName)
    .filter(({ value, error }) => !error && validateGroupName(value).value === value)
  fc.assert(
    fc.property(names, fc.string(), ({ value: name }, suffix) => {
      const expectedInvite = { ...invite, name, region: 'EU_868', preset: 'LONG_FAST' }
      expect(parseInvite(createInviteLink(ORIGIN, expectedInvite) + suffix)).toEqual({ invite: expectedInvite })
    }),
    { seed: 1 }
  )
})

test.each(['v', 'g', 'n', 'k', 'c', 'p'])('an invite without %s is damaged', (field) => {
  expect(parseChanged({ [field]: undefined })).toEqual({ error: 'damaged' })
})

test('an invite whose group id does not belong to its key is damaged', () => {
  expect(parseChanged({ k: vectors.psk })).toEqual({ error: 'damaged' })
})

test('a link that was cut short is damaged', () => {
  expect(parseInvite(vectors.inviteLink.slice(0, -10))).toEqual({ error: 'damaged' })
})

test('an invite of another version says so', () => {
  expect(parseChanged({ v: 2 })).toEqual({ error: 'unsupportedVersion' })
})

test.each(['', 'https://example.com/menu', 'join#'])('%j is not an invite', (text) => {
  expect(parseInvite(text)).toEqual({ error: 'notAnInvite' })
})

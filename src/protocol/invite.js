import { decodeUtf8, encodeUtf8, fromBase64url, getUtf8Length, toBase64url } from '../tools/bytes'
import { deriveAccessToken, deriveGroupId, MAX_CHANNEL_NAME_BYTE_LENGTH } from './identifiers'
import { isEnumName, isString, isStringMatching, parseJsonObject } from './json'
import { validateGroupName } from './names'

const INVITE_VERSION = 1
const MAX_INPUT_LENGTH = 10_000

// The path, a query that a chat app may have added, and the fragment.
const LINK_PATTERN = /join\/?(?:\?[^#]{0,1000}?)?(?:#|%23)([\w-]+)/gi
// Mail and chat apps wrap long links with these characters.
const WRAPPING_CHARACTERS = /[\s\u00ad\u200b\u2060>]/g

// The canonical base64url form of 32 bytes.
const isKey = isStringMatching(/^[\w-]{42}[AEIMQUYcgkosw048]$/)
const isChannelName = (value) => isString(value) && value !== '' && getUtf8Length(value) <= MAX_CHANNEL_NAME_BYTE_LENGTH

export function createInviteLink(
  serverOrigin,
  { groupId, name, keyB64, radioChannelName, radioPskB64, region, preset }
) {
  const payload = {
    v: INVITE_VERSION,
    g: groupId,
    n: name,
    k: keyB64,
    c: radioChannelName,
    p: radioPskB64,
    r: region ?? undefined,
    m: preset ?? undefined
  }
  return `${serverOrigin}/join#${toBase64url(encodeUtf8(JSON.stringify(payload)))}`
}

/** Decodes the JSON object at the start of `fragment`, which can run on into the words after the link. */
function decodeFragment(fragment) {
  const text = decodeUtf8(fromBase64url(fragment.padEnd(Math.ceil(fragment.length / 4) * 4, 'A')))
  for (let end = text.indexOf('}'); end >= 0; end = text.indexOf('}', end + 1)) {
    const payload = parseJsonObject(text.slice(0, end + 1))
    if (payload) return payload
  }
  return null
}

function validatePayload(payload) {
  if (payload?.v === undefined) return { error: 'damaged' }
  if (payload.v !== INVITE_VERSION) return { error: 'unsupportedVersion' }

  const name = validateGroupName(isString(payload.n) ? payload.n : '')
  const hasValidFields = !name.error && isKey(payload.k) && isKey(payload.p) && isChannelName(payload.c)
  if (!hasValidFields || payload.g !== deriveGroupId(deriveAccessToken(fromBase64url(payload.k)))) {
    return { error: 'damaged' }
  }
  return {
    invite: {
      groupId: payload.g,
      name: name.value,
      keyB64: payload.k,
      radioChannelName: payload.c,
      radioPskB64: payload.p,
      region: isEnumName(payload.r) ? payload.r : null,
      preset: isEnumName(payload.m) ? payload.m : null
    }
  }
}

/**
 * Finds the first valid invite link in scanned or pasted `text`. The link's origin is ignored.
 * Returns `{ invite }`, or `{ error }` with 'notAnInvite', 'unsupportedVersion' or 'damaged'.
 */
export function parseInvite(text) {
  const matches = text.slice(0, MAX_INPUT_LENGTH).replace(WRAPPING_CHARACTERS, '').matchAll(LINK_PATTERN)
  const results = [...matches].map(([, fragment]) => validatePayload(decodeFragment(fragment)))
  return results.find(({ invite }) => invite) ?? results[0] ?? { error: 'notAnInvite' }
}

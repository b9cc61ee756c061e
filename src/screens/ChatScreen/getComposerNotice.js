import { getRadioByteLength, MAX_RADIO_BYTE_LENGTH, MAX_TEXT_LENGTH, validateText } from '../../protocol/payload'

// The character count appears from this length on.
const COUNTED_TEXT_LENGTH = 1800

/**
 * The limit that matters for `text`, as `{ kind, count, limit }`, or null when none does.
 * `count` is in characters for 'overLimit' and 'nearLimit', and in bytes of the encoded packet for the other kinds.
 */
export function getComposerNotice(text, { hasInternet, hasRadio, hasRadioChannel }) {
  const { value, error } = validateText(text)
  if (error === 'empty') return null

  const characters = { count: [...value].length, limit: MAX_TEXT_LENGTH }
  if (error === 'tooLong') return { kind: 'overLimit', ...characters }
  if (characters.count >= COUNTED_TEXT_LENGTH) return { kind: 'nearLimit', ...characters }
  if (!hasRadioChannel) return null

  const bytes = { count: getRadioByteLength(text), limit: MAX_RADIO_BYTE_LENGTH }
  if (bytes.count > bytes.limit) return { kind: hasInternet ? 'internetOnly' : 'awaitingInternet', ...bytes }
  if (hasInternet) return null
  return { kind: hasRadio ? 'radio' : 'awaitingRoute', ...bytes }
}

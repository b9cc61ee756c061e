import { fromHex } from '../../../src/tools/bytes'

/** Decodes a text file by its byte order mark; PowerShell writes UTF-16. */
export function decodeCaptureFile(bytes) {
  const encoding = { 0xfffe: 'utf-16le', 0xfeff: 'utf-16be' }[(bytes[0] << 8) | bytes[1]] ?? 'utf-8'
  return new TextDecoder(encoding).decode(bytes)
}

// Errors never quote the line: a frame can hold a private key or a PSK.
function parseLine(text) {
  const hex = text.replace(/0x/gi, '').replace(/[\s,:-]/g, '')
  if (/[^0-9a-f]/i.test(hex)) return { error: 'contains a character that is not a hex digit' }
  if (hex.length % 2 !== 0) return { error: `has an odd number of hex digits (${hex.length})` }
  return { bytes: fromHex(hex) }
}

/** One `{ lineNumber, bytes }` or `{ lineNumber, error }` per line. Blank lines and `#` comments are skipped. */
export function parseCapture(text) {
  return text
    .split(/\r\n|\r|\n/)
    .map((line, index) => ({ lineNumber: index + 1, ...parseLine(line.replace(/#.*/, '')) }))
    .filter(({ bytes, error }) => error || bytes.length > 0)
}

import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { fromHex, toBase64url } from '../../../src/tools/bytes'
import { getHexFrames } from '../../../test/mesh/vectors'
import { decodeCaptureFile, parseCapture } from './parseCapture'
import { replayCapture } from './replayCapture'

const NOW = 1781337600_000
const HANDSHAKE = getHexFrames('handshake_configured_2_8')
const [TEXT_FRAME] = getHexFrames('companion_reply')

const replayLines = (lines) => replayCapture(parseCapture(lines.join('\n')), NOW)

describe('parseCapture', () => {
  test.each([
    ['CRLF', '3a0f\r\n'],
    ['upper case', '3A0F'],
    ['spaces and tabs', ' 3a \t0f '],
    ['a 0x prefix', '0x3a0f'],
    ['a prefix on each byte', '0x3A, 0X0F'],
    ['colons', '3a:0f'],
    ['a byte order mark', '\ufeff3a0f'],
    ['a comment', '3a0f # heartbeat']
  ])('accepts %s', (_, text) => {
    expect(parseCapture(text)).toEqual([{ lineNumber: 1, bytes: fromHex('3a0f') }])
  })

  test('counts blank lines in line numbers', () => {
    expect(parseCapture('\n \n3a0')).toEqual([{ lineNumber: 3, error: 'has an odd number of hex digits (3)' }])
  })

  test('reads a UTF-16 file', () => {
    expect(decodeCaptureFile(Buffer.from('\ufeff3a0f', 'utf16le'))).toBe('3a0f')
  })
})

describe('replayCapture', () => {
  test('reports a text with its line and channel', async () => {
    const events = await replayLines([...HANDSHAKE, TEXT_FRAME])
    expect(events.at(-1)).toMatchObject({
      line: HANDSHAKE.length + 1,
      type: 'packet',
      channelName: 'ViaTest4k7q',
      text: 'Va bene, ti aspetto'
    })
  })

  test('continues after a malformed frame in a capture without a handshake', async () => {
    const events = await replayLines([TEXT_FRAME.slice(0, 20), TEXT_FRAME])
    expect(events.map(({ line, type }) => `${line} ${type}`)).toEqual(['1 malformedFrame', '2 node', '2 packet'])
  })

  test.each([
    ['PSK', '7a01653f57a163f4ea4ab68feeac94e74f2c4c0232553c6f020b4f6d0e134fdf'],
    ['private key', 'e77c360bb567d946ca4a47c09143c337027a08d1bbf0e734e50987c364f27d86']
  ])('prints no %s', async (_, keyHex) => {
    const output = JSON.stringify(await replayLines([...HANDSHAKE, TEXT_FRAME]))
    const prefix = fromHex(keyHex).slice(0, 6)
    const encodings = [keyHex.slice(0, 12), toBase64url(prefix), prefix.join(), JSON.stringify(prefix).slice(0, -1)]
    expect(encodings.filter((encoding) => output.includes(encoding))).toEqual([])
  })
})

test('the command prints JSON lines and names a line that is not hex', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'capture-'))
  const file = path.join(directory, 'capture.txt')
  writeFileSync(file, `not hex\r\n${TEXT_FRAME}\r\n`)

  const result = spawnSync(process.execPath, ['dev/run.js', 'dev/mesh/replay.js', file], { encoding: 'utf8' })
  rmSync(directory, { recursive: true })

  expect(JSON.parse(result.stdout.trim().split('\n').at(-1))).toMatchObject({ line: 2, type: 'packet' })
  expect(result.stderr).toContain('line 1 contains a character that is not a hex digit')
  expect(result.status).toBe(1)
})

import { readFile } from 'node:fs/promises'
import path from 'node:path'

import { decodeCaptureFile, parseCapture } from './capture/parseCapture'
import { replayCapture } from './capture/replayCapture'

async function main([fileName, ...extraArguments]) {
  if (!fileName || extraArguments.length > 0) {
    throw new Error('Usage: npm run mesh:replay -- FILE (FromRadio frames in hex, one a line)')
  }
  // npm runs scripts in the project's root; INIT_CWD is the directory of the caller.
  const lines = parseCapture(decodeCaptureFile(await readFile(path.resolve(process.env.INIT_CWD ?? '.', fileName))))
  if (lines.length === 0) throw new Error(`${fileName} contains no frames`)

  const frames = lines.filter(({ bytes }) => bytes)
  for (const event of await replayCapture(frames, Date.now())) console.log(JSON.stringify(event))

  for (const { lineNumber, error } of lines.filter((line) => line.error)) {
    console.error(`${fileName}: line ${lineNumber} ${error}; skipped`)
    process.exitCode = 1
  }
}

main(process.argv.slice(2)).catch((error) => {
  console.error(error.message)
  process.exitCode = 2
})

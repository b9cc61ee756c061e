// Usage: npm run test:faults -- [--messages 10000] [--seed 1] [--json]
import { parseArgs } from 'node:util'

import { MINUTE_MS } from '../../src/tools/durations'

import { runOnCluster } from './clusterRun'
import { withoutInjectedErrors } from './injectedErrors'

const MAX_MESSAGE_COUNT = 20_000
const MAX_DURATION_MS = 60 * MINUTE_MS
const MAX_PRINTED_VIOLATION_COUNT = 20

function parseOptions() {
  const { values } = parseArgs({
    options: {
      messages: { type: 'string', default: '10000' },
      seed: { type: 'string', default: '1' },
      json: { type: 'boolean', default: false }
    }
  })
  const messageCount = Number(values.messages)
  const seed = Number(values.seed)
  if (!Number.isInteger(messageCount) || messageCount < 100 || messageCount > MAX_MESSAGE_COUNT) {
    throw new Error(`--messages must be an integer from 100 to ${MAX_MESSAGE_COUNT}, not ${values.messages}`)
  }
  if (!Number.isInteger(seed)) throw new Error(`--seed must be an integer, not ${values.seed}`)
  return { messageCount, seed, isJson: values.json }
}

async function main() {
  const { isJson, ...options } = parseOptions()
  const { violations, ...result } = await runOnCluster({ ...options, onProgress: console.error })
  const summary = { seed: options.seed, ...result, violationCount: violations.length }

  for (const { kind, phoneName, detail } of violations.slice(0, MAX_PRINTED_VIOLATION_COUNT)) {
    console.error(`${kind} on ${phoneName}: ${detail}`)
  }
  console.log(isJson ? JSON.stringify(summary) : summary)
  process.exitCode = violations.length > 0 || result.statusCounts[500] > 0 ? 1 : 0
}

// Redux's development checks would take most of the time. A store reads this when it is created.
process.env.NODE_ENV = 'production'
console.warn = withoutInjectedErrors(console.warn)

// The `exit` event also kills the child processes.
setTimeout(() => {
  console.error(`The run exceeded ${MAX_DURATION_MS / MINUTE_MS} minutes`)
  process.exit(1)
}, MAX_DURATION_MS).unref()

main().catch((error) => {
  console.error(error)
  process.exit(1)
})

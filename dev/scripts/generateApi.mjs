// Writes server/openapi.yaml from the server's views, and src/api/schema.d.ts from that file.
// With --check it writes nothing, and fails when either file is stale.
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { parseArgs } from 'node:util'

import generateTypeNodes, { astToString, COMMENT_HEADER } from 'openapi-typescript'

import { runManageCommand } from '../server/django.js'

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))

async function generateOpenApiDocument() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'cordata-openapi-'))
  const outputPath = path.join(outputDirectory, 'openapi.yaml')
  try {
    await runManageCommand(['spectacular', '--validate', '--fail-on-warn', '--file', outputPath], {
      DJANGO_SETTINGS_MODULE: 'cordata.settings.development'
    })
    return fs.readFileSync(outputPath, 'utf8')
  } finally {
    fs.rmSync(outputDirectory, { recursive: true })
  }
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } })
const openApiDocument = await generateOpenApiDocument()
const contentsByPath = {
  'server/openapi.yaml': openApiDocument,
  'src/api/schema.d.ts': COMMENT_HEADER + astToString(await generateTypeNodes(openApiDocument))
}

for (const [relativePath, contents] of Object.entries(contentsByPath)) {
  const filePath = path.join(ROOT_DIRECTORY, relativePath)
  if (!options.check) {
    fs.mkdirSync(path.dirname(filePath), { recursive: true })
    fs.writeFileSync(filePath, contents)
    console.log(`Wrote ${relativePath}`)
  } else if (!fs.existsSync(filePath) || fs.readFileSync(filePath, 'utf8') !== contents) {
    console.error(`${relativePath} is stale. Run: npm run api:generate`)
    process.exitCode = 1
  }
}

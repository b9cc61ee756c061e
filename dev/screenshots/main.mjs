// npm run screenshots -- [--topic NAME]… [--scene TEXT]… [--variant light|dark|small]… [--language CODE]
import fs from 'node:fs/promises'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { parseArgs } from 'node:util'

import { buildBundle, launchChromium, startMetro } from './browser.js'
import { writeContactSheets, writeIndex } from './gallery.mjs'
import { runScenes } from './runScenes.mjs'
import { VARIANTS } from './variants.mjs'

const GALLERY_DIRECTORY = fileURLToPath(new URL('../../gallery', import.meta.url))
const sceneFiles = await fs.readdir(new URL('scenes', import.meta.url), { withFileTypes: true })
const allTopics = sceneFiles.filter((entry) => entry.isFile()).map(({ name }) => path.parse(name).name)
const resources = await fs.readdir(new URL('../../src/i18n/resources', import.meta.url), { withFileTypes: true })
const allLanguages = resources.filter((entry) => entry.isDirectory()).map(({ name }) => name)

const { values: filters } = parseArgs({
  options: {
    topic: { type: 'string', multiple: true, default: allTopics },
    variant: { type: 'string', multiple: true, default: Object.keys(VARIANTS) },
    scene: { type: 'string', multiple: true },
    language: { type: 'string' }
  }
})

function checkNames(option, knownNames) {
  const unknownName = [filters[option] ?? []].flat().find((name) => !knownNames.includes(name))
  if (unknownName === undefined) return
  console.error(`Unknown --${option} ${unknownName}. Expected one of: ${knownNames.join(', ')}.`)
  process.exit(1)
}

const isSelected = (sceneName) => !filters.scene || filters.scene.some((text) => sceneName.includes(text))

async function renderTopic({ browser, metroOrigin, topic }) {
  const bundle = await buildBundle(metroOrigin, `dev/screenshots/scenes/${topic}`)

  for (const variantName of filters.variant) {
    const variant = { ...VARIANTS[variantName], language: filters.language ?? VARIANTS[variantName].language }
    const directory = `${GALLERY_DIRECTORY}/${topic}/${[variantName, filters.language].filter(Boolean).join('-')}`
    if (!filters.scene) await fs.rm(directory, { recursive: true, force: true })

    const { imagePaths, problems } = await runScenes({ browser, metroOrigin, bundle, variant, directory, isSelected })
    const sheetPaths = await writeContactSheets({
      browser,
      imagePaths,
      viewport: variant.viewport,
      pathPrefix: directory
    })
    console.log(`${topic}, ${variantName}: ${imagePaths.length} images`)
    for (const sheetPath of sheetPaths) console.log(`  ${sheetPath}`)
    for (const problem of problems) console.error(`  FAILED ${problem}`)
    if (problems.length > 0) process.exitCode = 1
  }
}

checkNames('topic', allTopics)
checkNames('variant', Object.keys(VARIANTS))
checkNames('language', allLanguages)
await fs.mkdir(GALLERY_DIRECTORY, { recursive: true })

const browser = await launchChromium()
const metro = await startMetro()
try {
  for (const topic of filters.topic) await renderTopic({ browser, metroOrigin: metro.origin, topic })
  await writeIndex(GALLERY_DIRECTORY)
  console.log(`Gallery: ${GALLERY_DIRECTORY}/index.html`)
} finally {
  await Promise.all([browser.close(), metro.stop()])
}

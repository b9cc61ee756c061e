import { findInaccessibleControls } from './findInaccessibleControls.mjs'
import { STEPS } from './steps.mjs'

const STEP_TIMEOUT_MS = 15_000

async function openScenePage({ browser, metroOrigin, bundle, variant }) {
  const { viewport, colorScheme, insets, fontScale } = variant
  const page = await browser.newPage({ viewport, colorScheme, deviceScaleFactor: 2, timezoneId: 'Europe/Rome' })
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
  await page.goto(`${metroOrigin}/scene`)
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())))
  await page.evaluate(bundle)
  if (fontScale !== 1) await page.evaluate((scale) => window.scaleText(scale), fontScale)
  page.setDefaultTimeout(STEP_TIMEOUT_MS)
  return page
}

/**
 * Runs the scenes of `bundle` for which `isSelected(name)` holds, in one variant, and writes their images to
 * `directory`. Resolves with `{ imagePaths, problems }`; exceptions, console errors and inaccessible controls
 * are problems.
 */
export async function runScenes({ directory, isSelected, ...pageOptions }) {
  const page = await openScenePage(pageOptions)
  const imagePaths = []
  const problems = new Set()
  let sceneName

  const reportProblem = (message) => problems.add(`${sceneName}: ${message.slice(0, 600)}`)
  page.on('pageerror', (error) => reportProblem(error.stack ?? error.message))
  page.on('console', (message) => message.type() === 'error' && reportProblem(message.text()))

  await page.exposeFunction('performStep', async (step) => {
    if (step.type !== 'capture') return STEPS[step.type](page, step)
    const path = `${directory}/${[sceneName, step.state].filter(Boolean).join('--')}.png`
    imagePaths.push(path)
    await STEPS.capture(page, { path })
    for (const problem of await page.evaluate(findInaccessibleControls)) reportProblem(problem)
  })

  for (sceneName of (await page.evaluate(() => window.sceneNames)).filter(isSelected)) {
    await page
      .evaluate(([name, language]) => window.runScene(name, language), [sceneName, pageOptions.variant.language])
      .catch((error) => reportProblem(error.message))
  }
  await page.close()
  return { imagePaths, problems: [...problems] }
}

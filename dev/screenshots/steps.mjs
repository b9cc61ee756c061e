// The input that a scene can ask for, performed in Chromium.
const CONTROL_ROLES = ['button', 'radio', 'switch', 'checkbox', 'link', 'tab', 'menuitem']
// Longer than the app's longest transition.
const SETTLE_MS = 350
const SHORT_SETTLE_MS = 100

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')

/** The control whose accessible name equals `name`, else one whose name contains it, else that visible text. */
async function findTarget(page, name) {
  const findControls = (options) => CONTROL_ROLES.map((role) => page.getByRole(role, options)).reduce((a, b) => a.or(b))
  const candidates = [
    findControls({ name, exact: true }),
    findControls({ name: new RegExp(escapeRegExp(name).replace(/\s/g, '\\s')) }),
    page.getByText(name).filter({ visible: true })
  ]
  await candidates
    .reduce((a, b) => a.or(b))
    .first()
    .waitFor()
  for (const candidate of candidates) {
    if ((await candidate.count()) > 0) return candidate.last()
  }
  throw new Error(`"${name}" disappeared`)
}

function scrollTopmostList(distance) {
  const isScrollable = (element) =>
    element.scrollHeight > element.clientHeight + 1 &&
    ['auto', 'scroll'].includes(getComputedStyle(element).overflowY) &&
    !element.closest('[aria-hidden=true]')
  const list = [...document.querySelectorAll('#root div')].findLast(isScrollable)
  if (list) list.scrollTop += Math.max(-list.scrollHeight, Math.min(distance, list.scrollHeight))
}

export const STEPS = {
  settle: (page) => page.waitForTimeout(SHORT_SETTLE_MS),
  async press(page, { name, durationMs }) {
    await (await findTarget(page, name)).click({ delay: durationMs })
    // A pointer that rests on a control would show its hover state.
    await page.mouse.move(0, 0)
    await page.waitForTimeout(SHORT_SETTLE_MS)
  },
  type: (page, { label, text }) => page.getByRole('textbox', { name: label }).last().fill(text),
  async scroll(page, { distance }) {
    await page.waitForTimeout(SHORT_SETTLE_MS)
    await page.evaluate(scrollTopmostList, distance)
  },
  async capture(page, { path }) {
    await page.waitForTimeout(SETTLE_MS)
    await page.screenshot({ path, timeout: 60_000 })
  }
}

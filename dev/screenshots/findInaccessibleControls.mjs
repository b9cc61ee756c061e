/** Runs in the page. Describes each visible control that has no accessible name or is too small to tap. */
export function findInaccessibleControls() {
  // The preview ignores hitSlop, which brings 40 dp controls to 48.
  const MIN_SIZE = 40
  const controls = document.querySelectorAll('button, [role=button], [role=radio], [role=switch], [role=checkbox]')

  return [...controls]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .flatMap((control) => {
      // Icons are private-use characters.
      const name = control.ariaLabel ?? control.textContent.replace(/\p{Co}/gu, '').trim()
      if (!name) return [`control without a name: ${control.outerHTML.slice(0, 200)}`]
      const { offsetWidth: width, offsetHeight: height } = control
      return Math.min(width, height) < MIN_SIZE ? [`control "${name}" is ${width} × ${height}, below ${MIN_SIZE}`] : []
    })
}

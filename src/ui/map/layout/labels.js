// A box is `{ left, top, width, height }` in dp.

const LABEL_GAP_DP = 3
const EDGE_MARGIN_DP = 4

// Advance widths of Roboto in em, rounded up.
const CHARACTER_WIDTHS = [
  { pattern: /[\sijlI.,:'·|!]/, width: 0.29 },
  { pattern: /[ftr()-]/, width: 0.38 },
  { pattern: /[mwMW@]/, width: 0.9 },
  { pattern: /[A-ZÀ-Þ]/, width: 0.69 },
  { pattern: /[!-ſ]/, width: 0.58 }
]
const OTHER_CHARACTER_WIDTH = 1.25

/** An upper estimate, which lets labels be placed in one pass with no native measurement. */
export function estimateTextWidth(text, fontSize) {
  let emCount = 0
  for (const character of text) {
    emCount += CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.width ?? OTHER_CHARACTER_WIDTH
  }
  return Math.ceil(emCount * fontSize)
}

export const getCenteredBox = ({ x, y }, { width, height }) => ({
  left: x - width / 2,
  top: y - height / 2,
  width,
  height
})

export const doBoxesOverlap = (first, second) =>
  first.left < second.left + second.width &&
  second.left < first.left + first.width &&
  first.top < second.top + second.height &&
  second.top < first.top + first.height

export const isPointInBox = ({ x, y }, box) => doBoxesOverlap({ left: x, top: y, width: 0, height: 0 }, box)

const isBoxInside = (box, area) =>
  box.left >= EDGE_MARGIN_DP &&
  box.top >= EDGE_MARGIN_DP &&
  box.left + box.width <= area.width - EDGE_MARGIN_DP &&
  box.top + box.height <= area.height - EDGE_MARGIN_DP

/** Boxes of `size` that touch `symbolBox`, in order of preference: below, above, beside, then off-centre. */
export function listBoxesAround(symbolBox, size) {
  const { left, top, width, height } = symbolBox
  const below = top + height + LABEL_GAP_DP
  const above = top - size.height - LABEL_GAP_DP
  const middle = top + (height - size.height) / 2
  const center = left + (width - size.width) / 2
  const endAligned = left + width - size.width
  return [
    [center, below],
    [center, above],
    [left + width + LABEL_GAP_DP, middle],
    [left - size.width - LABEL_GAP_DP, middle],
    [left, below],
    [endAligned, below],
    [left, above],
    [endAligned, above]
  ].map(([boxLeft, boxTop]) => ({ left: boxLeft, top: boxTop, ...size }))
}

/**
 * Each element of `candidateLists` holds the alternatives `{ box, ... }` for one label. Returns, for each label, the
 * first alternative inside `area` that overlaps neither `obstacles` nor an earlier label, or null when there is none.
 */
export function placeLabels(candidateLists, { area, obstacles }) {
  const occupiedBoxes = [...obstacles]
  return candidateLists.map((candidates) => {
    const label = candidates.find(
      ({ box }) => isBoxInside(box, area) && !occupiedBoxes.some((occupiedBox) => doBoxesOverlap(box, occupiedBox))
    )
    if (label) occupiedBoxes.push(label.box)
    return label ?? null
  })
}

import fs from 'node:fs/promises'
import path from 'node:path'

const SHEET_WIDTH = 1640
const SHEET_HEIGHT = 1250
const GAP = 16
const CAPTION_HEIGHT = 24

const STYLE = `
  body { display: flex; flex-wrap: wrap; gap: ${GAP}px; margin: 0; padding: ${GAP}px 0 ${GAP}px ${GAP}px; background: #8b9388; font: 14px sans-serif; }
  h2 { width: 100%; margin: 0; }
  figure { margin: 0; }
  figcaption { height: ${CAPTION_HEIGHT}px; }
  img { display: block; border-radius: 20px; }`

const renderPage = (body) => `<!doctype html><meta charset="utf-8"><title>Cordata</title><style>${STYLE}</style>${body}`
const renderFigure = (imagePath, source) =>
  `<figure><figcaption>${path.basename(imagePath, '.png')}</figcaption><img srcset="${source} 2x"></figure>`

/** Writes the images side by side into `<pathPrefix>-<n>.png`, and resolves with the paths. */
export async function writeContactSheets({ browser, imagePaths, viewport, pathPrefix }) {
  const columnCount = Math.floor((SHEET_WIDTH - GAP) / (viewport.width + GAP))
  const imageCount = columnCount * Math.floor(SHEET_HEIGHT / (viewport.height + CAPTION_HEIGHT + GAP))
  const page = await browser.newPage({ viewport: { width: GAP + columnCount * (viewport.width + GAP), height: 100 } })
  const sheetPaths = []

  for (let start = 0; start < imagePaths.length; start += imageCount) {
    const figures = imagePaths
      .slice(start, start + imageCount)
      .map(async (imagePath) =>
        renderFigure(imagePath, `data:image/png;base64,${await fs.readFile(imagePath, 'base64')}`)
      )
    await page.setContent(renderPage((await Promise.all(figures)).join('')))
    sheetPaths.push(`${pathPrefix}-${sheetPaths.length + 1}.png`)
    await page.screenshot({ path: sheetPaths.at(-1), fullPage: true })
  }
  await page.close()
  return sheetPaths
}

/** Writes index.html, which shows every image in the `<topic>/<variant>/` directories of `galleryDirectory`. */
export async function writeIndex(galleryDirectory) {
  const filePaths = await fs.readdir(galleryDirectory, { recursive: true })
  const imagePaths = filePaths.filter((filePath) => filePath.split(path.sep).length === 3).sort()
  const sections = [...new Set(imagePaths.map(path.dirname))].map((directory) => {
    const figures = imagePaths.filter((imagePath) => path.dirname(imagePath) === directory)
    return `<h2>${directory}</h2>${figures.map((imagePath) => renderFigure(imagePath, imagePath)).join('')}`
  })
  await fs.writeFile(`${galleryDirectory}/index.html`, renderPage(sections.join('')))
}

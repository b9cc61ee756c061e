import jsQR from 'jsqr'

const QUIET_ZONE = 24
const IMAGE_SIZE = 600

async function decodeSvg(svg) {
  const image = new Image()
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`
  await image.decode()

  const canvasSize = IMAGE_SIZE + 2 * QUIET_ZONE
  const context = new OffscreenCanvas(canvasSize, canvasSize).getContext('2d')
  context.fillStyle = 'white'
  context.fillRect(0, 0, canvasSize, canvasSize)
  context.drawImage(image, QUIET_ZONE, QUIET_ZONE, IMAGE_SIZE, IMAGE_SIZE)
  return jsQR(context.getImageData(0, 0, canvasSize, canvasSize).data, canvasSize, canvasSize)?.data
}

/** Decodes the first QR code that a phone on the page shows. Resolves with null when there is none. */
export async function readQrCode() {
  for (const svg of document.querySelectorAll('.phone [role=img] svg')) {
    const text = svg.checkVisibility() && (await decodeSvg(svg))
    if (text) return text
  }
  return null
}

export function getRandomUint32(crypto) {
  const bytes = crypto.getRandomBytes(4)
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(0)
}

/** A uniformly distributed integer from `minMs` to `maxMs`. */
export const getRandomDelay = (crypto, { minMs, maxMs }) =>
  Math.round(minMs + (getRandomUint32(crypto) / 2 ** 32) * (maxMs - minMs))

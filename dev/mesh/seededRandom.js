/** Returns a deterministic generator (mulberry32) for a 32-bit integer `seed`. */
export function createSeededRandom(seed) {
  let state = seed >>> 0

  function nextUint32() {
    state = (state + 0x6d2b79f5) >>> 0
    let mixed = Math.imul(state ^ (state >>> 15), state | 1)
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61)
    return (mixed ^ (mixed >>> 14)) >>> 0
  }

  const nextFloat = () => nextUint32() / 2 ** 32
  const nextInteger = (limit) => Math.floor(nextFloat() * limit)

  return {
    nextUint32,
    /** In [0, 1). */
    nextFloat,
    /** In 0 … `limit` − 1. */
    nextInteger,
    /** A 32-bit id that is neither 0 nor the broadcast address. */
    nextId: () => 1 + nextInteger(0xfffffffe),
    nextBytes: (length) => Uint8Array.from({ length }, () => nextInteger(256))
  }
}

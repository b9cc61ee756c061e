/** The object that `text` encodes, or null when `text` is not a JSON object. */
export function parseJsonObject(text) {
  try {
    const value = JSON.parse(text)
    return typeof value === 'object' && !Array.isArray(value) ? value : null
  } catch {
    return null
  }
}

export const isString = (value) => typeof value === 'string'
export const isStringMatching = (pattern) => (value) => isString(value) && pattern.test(value)
export const isNumberBetween = (min, max) => (value) => typeof value === 'number' && value >= min && value <= max
export const isUint32 = (value) => Number.isInteger(value) && value >= 0 && value < 2 ** 32

/** The name of a Meshtastic region or preset, such as EU_868. */
export const isEnumName = isStringMatching(/^[A-Z0-9_]{1,20}$/)

import { createFakeDisk } from './disk'

export function createFakeKeyValueStorage({ disk = createFakeDisk() } = {}) {
  const values = new Map()
  let isReadable = true
  return {
    async getItem(key) {
      if (!isReadable) throw new Error(`Item ${key} is not readable`)
      return values.get(key) ?? null
    },
    async setItem(key, value) {
      disk.beginWrite()
      values.set(key, value)
    },
    removeItem: async (key) => void values.delete(key),
    clear: async () => values.clear(),

    values,
    setReadable: (value) => (isReadable = value)
  }
}

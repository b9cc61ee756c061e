import { createFakeDisk } from './disk'

export function createFakeSecureStorage({ disk = createFakeDisk() } = {}) {
  const values = new Map()
  let isReadable = true
  return {
    async get(name) {
      if (!isReadable) throw new Error(`Keychain item ${name} is not readable`)
      return values.get(name) ?? null
    },
    async set(name, value) {
      disk.beginWrite()
      values.set(name, value)
    },
    remove: async (name) => void values.delete(name),
    clear: async () => values.clear(),

    values,
    setReadable: (value) => (isReadable = value)
  }
}

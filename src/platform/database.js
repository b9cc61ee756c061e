import { isSQLCipher, open } from '@op-engineering/op-sqlite'

// AppDelegate.swift excludes this directory from iOS backups.
const FILE = { name: 'cordata.sqlite', location: 'Database' }

// A commit returns only once it is on the flash storage; iOS needs `fullfsync` for that.
const DURABILITY_PRAGMAS = ['PRAGMA journal_mode = WAL', 'PRAGMA synchronous = FULL', 'PRAGMA fullfsync = ON']

export const database = {
  async open(keyHex) {
    // A build without SQLCipher ignores the key and writes plain text.
    if (!isSQLCipher()) throw new Error('op-sqlite was built without SQLCipher: see "op-sqlite" in package.json')

    // SQLCipher takes x'…' as the raw key, and skips the password derivation that would delay every start.
    const connection = open({ ...FILE, encryptionKey: `x'${keyHex}'` })
    try {
      // The first statement that reads the file is the one that detects a wrong key.
      for (const pragma of DURABILITY_PRAGMAS) await connection.execute(pragma)
    } catch (error) {
      connection.close()
      throw error
    }

    return {
      async execute(sql, params) {
        const { rows, rowsAffected } = await connection.execute(sql, params)
        return { rows, rowsAffected }
      },
      close: async () => connection.close()
    }
  },

  /** Opening reads nothing, so it needs no key. The library removes the WAL files too. */
  delete: async () => open(FILE).delete()
}

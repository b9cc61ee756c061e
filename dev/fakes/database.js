import initSqlJs from 'sql.js'

import { createFakeDisk } from './disk'

// In the preview, Metro serves the WebAssembly file under /assets.
const locateFile = (name, directory) =>
  (typeof document === 'undefined' ? directory : '/assets/node_modules/sql.js/dist/') + name

/**
 * SQLite in memory (sql.js). The content outlives `close` and `reset`, as a file would.
 * `fileBytes` is the content to start from, as `exportFile` returns it.
 */
export function createFakeDatabase({ disk = createFakeDisk(), fileBytes } = {}) {
  let database = null
  let databaseKey = null
  let isInTransaction = false
  const statements = new Map()

  function execute(sql, params = []) {
    if (sql === 'COMMIT') disk.beginWrite()
    if (!statements.has(sql)) statements.set(sql, database.prepare(sql))
    const statement = statements.get(sql)
    const rows = []
    try {
      statement.bind(params)
      while (statement.step()) rows.push(statement.getAsObject())
    } finally {
      statement.reset()
    }
    if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) isInTransaction = sql.startsWith('BEGIN')
    return { rows, rowsAffected: database.getRowsModified() }
  }

  /** Rolls back an open transaction, as SQLite does when its process ends. */
  function reset() {
    if (isInTransaction) execute('ROLLBACK')
  }

  return {
    async open(keyHex) {
      if (databaseKey !== null && databaseKey !== keyHex) throw new Error('file is not a database')
      const { Database } = await initSqlJs({ locateFile })
      database ??= new Database(fileBytes)
      databaseKey = keyHex
      return { execute: async (sql, params) => execute(sql, params), close: async () => reset() }
    },
    async delete() {
      database?.close()
      statements.clear()
      database = null
      databaseKey = null
      fileBytes = undefined
      isInTransaction = false
    },

    reset,
    exists: () => database !== null,
    executeSync: execute,
    exportFile() {
      // sql.js frees its prepared statements on export.
      statements.clear()
      return database.export()
    }
  }
}

import { createMutex } from '../../tools/mutex'
import { SCHEMA_MIGRATIONS } from './schema'

/**
 * The app's one SQLite connection. Reads and transactions run one at a time, so no read sees uncommitted
 * rows. Inside `transaction`, use only the `query` that it passes: `database.query` would wait for it forever.
 */
export function createDatabase(adapter) {
  const runExclusive = createMutex()
  let connection = null

  async function execute(sql, params = []) {
    if (!connection) throw Object.assign(new Error('The database is closed'), { isExpected: true })
    return (await connection.execute(sql, params)).rows
  }

  function transaction(operation) {
    return runExclusive(async () => {
      await execute('BEGIN')
      try {
        const result = await operation(execute)
        await execute('COMMIT')
        return result
      } catch (error) {
        // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK itself fails.
        await execute('ROLLBACK').catch(() => {})
        throw error
      }
    })
  }

  async function migrate() {
    const [{ user_version: version }] = await runExclusive(() => execute('PRAGMA user_version'))
    if (version > SCHEMA_MIGRATIONS.length) {
      throw new Error(`Database version ${version} is newer than the supported version ${SCHEMA_MIGRATIONS.length}`)
    }
    if (version === SCHEMA_MIGRATIONS.length) return
    await transaction(async (query) => {
      for (const statement of SCHEMA_MIGRATIONS.slice(version).flat()) await query(statement)
      await query(`PRAGMA user_version = ${SCHEMA_MIGRATIONS.length}`)
    })
  }

  return {
    query: (sql, params) => runExclusive(() => execute(sql, params)),
    /** Runs several reads with no write between them. */
    snapshot: (operation) => runExclusive(() => operation(execute)),
    transaction,
    async open(keyHex) {
      connection ??= await adapter.open(keyHex)
      await migrate()
    },
    close: () =>
      runExclusive(async () => {
        await connection?.close()
        connection = null
      })
  }
}

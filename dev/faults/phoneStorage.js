/** Everything that `platform` has stored, as JSON. The database is a list of SQL statements. */
export function exportStorage({ clock, secureStorage, keyValueStorage, database }) {
  const readRows = (sql) => database.executeSync(sql).rows

  function listInserts(tableName) {
    const columns = readRows(`PRAGMA table_info(${tableName})`).map(({ name }) => `quote(${name})`)
    return readRows(`SELECT ${columns.join(" || ', ' || ")} AS row_values FROM ${tableName}`).map(
      (row) => `INSERT INTO ${tableName} VALUES (${row.row_values})`
    )
  }

  const schemaObjects = readRows("SELECT type, name, sql FROM sqlite_schema WHERE name NOT LIKE 'sqlite_%'")
  return {
    exportedAt: clock.now(),
    keychain: Object.fromEntries(secureStorage.values),
    keyValues: Object.fromEntries(keyValueStorage.values),
    databaseStatements: [
      `PRAGMA user_version = ${readRows('PRAGMA user_version')[0].user_version}`,
      ...schemaObjects.map(({ sql }) => sql.replace(/--.*/g, '').replace(/\s+/g, ' ')),
      ...schemaObjects.filter(({ type }) => type === 'table').flatMap(({ name }) => listInserts(name))
    ]
  }
}

/** Writes the result of `exportStorage` to a `platform` whose app has never started. */
export async function importStorage({ secureStorage, keyValueStorage, database }, storage) {
  for (const [name, value] of Object.entries(storage.keychain)) await secureStorage.set(name, value)
  for (const [name, value] of Object.entries(storage.keyValues)) await keyValueStorage.setItem(name, value)

  const { databaseKey } = JSON.parse(storage.keychain.install)
  const connection = await database.open(Buffer.from(databaseKey, 'base64url').toString('hex'))
  for (const statement of storage.databaseStatements) await connection.execute(statement)
}

import { isSQLCipher, open } from '@op-engineering/op-sqlite'
import initSqlJs from 'sql.js'

import { createFakeDatabase } from '../../../dev/fakes/database'
import { database as nativeDatabase } from '../../../src/platform/database'

jest.mock('@op-engineering/op-sqlite', () => ({ isSQLCipher: jest.fn(), open: jest.fn() }))

const KEY = 'ab'.repeat(32)
const OTHER_KEY = 'cd'.repeat(32)

/** op-sqlite on sql.js. As with SQLCipher, opening never checks the key and the first statement does. */
async function createAdapter() {
  const { Database } = await initSqlJs()
  let file = null

  isSQLCipher.mockReturnValue(true)
  open.mockReset().mockImplementation(({ encryptionKey }) => ({
    execute: jest.fn(async (sql, params) => {
      file ??= { encryptionKey, content: new Database() }
      if (file.encryptionKey !== encryptionKey) throw new Error('[op-sqlite] file is not a database')
      const [{ columns, values } = { values: [] }] = file.content.exec(sql, params)
      const rows = values.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])))
      return { rows, rowsAffected: file.content.getRowsModified(), insertId: 0 }
    }),
    close: jest.fn(),
    delete: () => void (file = null)
  }))
  return nativeDatabase
}

describe.each([
  ['adapter', createAdapter],
  ['fake', createFakeDatabase]
])('the database %s', (_, createDatabase) => {
  let database, connection

  beforeEach(async () => {
    database = await createDatabase()
    connection = await database.open(KEY)
    await connection.execute('CREATE TABLE huts (name TEXT, altitude INTEGER) STRICT')
    await connection.execute('INSERT INTO huts VALUES (?, ?), (?, ?)', ['Averau', 2413, 'Nuvolau', null])
  })

  it('returns rows as objects', async () => {
    expect((await connection.execute('SELECT * FROM huts')).rows).toEqual([
      { name: 'Averau', altitude: 2413 },
      { name: 'Nuvolau', altitude: null }
    ])
  })

  it('counts the changed rows', async () => {
    expect(await connection.execute('DELETE FROM huts')).toEqual({ rows: [], rowsAffected: 2 })
  })

  it('rejects an invalid statement', async () => {
    await expect(connection.execute('SELECT * FROM peaks')).rejects.toThrow('no such table')
  })

  it('keeps its content when it is reopened', async () => {
    await connection.close()

    expect((await (await database.open(KEY)).execute('SELECT * FROM huts')).rows).toHaveLength(2)
  })

  it('does not open with another key', async () => {
    await connection.close()

    await expect(database.open(OTHER_KEY)).rejects.toThrow('not a database')
  })

  it('is deleted without the key', async () => {
    await connection.close()

    await database.delete()

    expect((await (await database.open(OTHER_KEY)).execute('SELECT * FROM sqlite_schema')).rows).toEqual([])
  })
})

describe('the database adapter', () => {
  beforeEach(createAdapter)

  it('refuses a build that would not encrypt', async () => {
    isSQLCipher.mockReturnValue(false)

    await expect(nativeDatabase.open(KEY)).rejects.toThrow('SQLCipher')
  })

  it('passes the key in raw form', async () => {
    await nativeDatabase.open(KEY)

    expect(open).toHaveBeenCalledWith(expect.objectContaining({ encryptionKey: `x'${KEY}'` }))
  })

  it('makes every commit wait for the disk', async () => {
    await nativeDatabase.open(KEY)

    expect(open.mock.results[0].value.execute).toHaveBeenCalledWith('PRAGMA synchronous = FULL')
  })

  it('closes the connection after a wrong key', async () => {
    await nativeDatabase.open(KEY)

    await expect(nativeDatabase.open(OTHER_KEY)).rejects.toThrow()

    expect(open.mock.results[1].value.close).toHaveBeenCalled()
  })
})

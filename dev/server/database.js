const { randomBytes } = require('node:crypto')
const os = require('node:os')

const { Client, escapeIdentifier } = require('pg')

const INVALID_CATALOG_NAME = '3D000'

/** DATABASE_URL, or the `cordata` database on localhost as the operating system's user. */
function getDatabaseUrl() {
  return process.env.DATABASE_URL || 'postgres://localhost:5432/cordata'
}

/** Runs one statement on a connection of its own and returns the rows. */
async function queryDatabase(databaseUrl, sql, parameters = []) {
  // libpq falls back to the operating system's user; pg falls back to $USER, which can be unset.
  const url = new URL(databaseUrl)
  url.username ||= process.env.PGUSER || os.userInfo().username

  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 })
  // A lost connection also rejects the pending call, which reports it.
  client.on('error', () => {})
  await client.connect()
  try {
    return (await client.query(sql, parameters)).rows
  } finally {
    await client.end()
  }
}

async function createDatabaseIfMissing(databaseUrl) {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1')
  } catch (error) {
    if (error.code !== INVALID_CATALOG_NAME) throw error
    await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), `CREATE DATABASE ${quoteName(databaseUrl)}`)
  }
}

/** Creates an empty database with a random name on the PostgreSQL server that `postgresUrl` names. */
async function createScratchDatabase(postgresUrl = getDatabaseUrl()) {
  const databaseUrl = replaceDatabaseName(postgresUrl, `cordata_scratch_${randomBytes(6).toString('hex')}`)
  await createDatabaseIfMissing(databaseUrl)
  return databaseUrl
}

async function dropDatabase(databaseUrl) {
  const sql = `DROP DATABASE IF EXISTS ${quoteName(databaseUrl)} WITH (FORCE)`
  await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), sql)
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl)
  url.pathname = databaseName
  return url.href
}

function quoteName(databaseUrl) {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)))
}

module.exports = { createDatabaseIfMissing, createScratchDatabase, dropDatabase, getDatabaseUrl, queryDatabase }

// CommonJS, so that Jest suites, .mjs scripts and dev/run.js can all load these helpers.
const { startBrowserGateway } = require('./browserGateway')
const { createScratchDatabase, dropDatabase, queryDatabase } = require('./database')
const { startServer } = require('./django')
const { findPostgresProgram, startPrivatePostgres } = require('./privatePostgres')
const { startPrivateRedis } = require('./privateRedis')
const { findFreePort, runCommand } = require('./processes')

module.exports = {
  createScratchDatabase,
  dropDatabase,
  findFreePort,
  findPostgresProgram,
  queryDatabase,
  runCommand,
  startBrowserGateway,
  startPrivatePostgres,
  startPrivateRedis,
  startServer
}

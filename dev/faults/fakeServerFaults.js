/** The server faults of `runScenario` for the in-memory server. */
export const createFakeServerFaults = (server) => ({
  async serverRestart({ pause }) {
    await pause()
    server.closeSockets()
  },
  async databaseRestore({ pause }) {
    const snapshot = server.takeSnapshot()
    await pause()
    server.restoreSnapshot(snapshot)
  }
})

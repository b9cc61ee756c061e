/**
 * The faults of one phone's storage, shared by the key-value, secure and SQLite fakes.
 * `onWrite` runs before every write; a fault test can kill the phone in it.
 */
export function createFakeDisk() {
  const disk = {
    isFull: false,
    onWrite: () => {},
    beginWrite() {
      disk.onWrite()
      if (disk.isFull) throw new Error('database or disk is full')
    }
  }
  return disk
}

/** Returns `runExclusive(operation)`, which runs async operations one at a time, in call order. */
export function createMutex() {
  let tail = Promise.resolve()
  return (operation) => {
    const result = tail.then(operation)
    // The caller handles the rejection through `result`.
    tail = result.catch(() => {})
    return result
  }
}

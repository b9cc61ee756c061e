const isObject = (value) => typeof value === 'object' && value !== null

function areShallowEqual(first, second) {
  if (first === second) return true
  if (!isObject(first) || !isObject(second)) return false
  const keys = Object.keys(first)
  return keys.length === Object.keys(second).length && keys.every((key) => first[key] === second[key])
}

/**
 * Calls `onChange` with the result of `selector`, at once and whenever it changes. An object or array
 * counts as changed when one of its entries does. Returns a function that stops watching.
 */
export function watchSelector({ store, startListening }, selector, onChange) {
  let value = selector(store.getState())
  const stopListening = startListening({
    predicate: (action, state) => !areShallowEqual(selector(state), value),
    effect() {
      value = selector(store.getState())
      onChange(value)
    }
  })
  onChange(value)
  return stopListening
}

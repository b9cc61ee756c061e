/** Returns `ble` with `onActivity` called before a link reports data or its loss, both of which start more work. */
export function withActivityListener(ble, onActivity) {
  const wrapCallback = (callback) => () => {
    onActivity()
    callback()
  }
  const connect = (id, { onData, onDisconnect, ...options }) =>
    ble.connect(id, { ...options, onData: wrapCallback(onData), onDisconnect: wrapCallback(onDisconnect) })
  return { ...ble, connect }
}

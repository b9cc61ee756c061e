/** Reloads the page when Metro reports a change in the bundle at `bundleUrl`. */
export function reloadOnChange(bundleUrl) {
  const socket = new WebSocket(`ws://${location.host}/hot`)
  socket.onopen = () => socket.send(JSON.stringify({ type: 'register-entrypoints', entryPoints: [bundleUrl] }))
  socket.onmessage = ({ data }) => {
    const { type, body } = JSON.parse(data)
    if (type === 'update' && body.added.length + body.modified.length > 0) location.reload()
  }
}

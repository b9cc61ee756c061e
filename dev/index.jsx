// The dev entry point: the app on fake adapters, several phones side by side, against the real server.
import { createRoot } from 'react-dom/client'

import { createRealClock } from './fakes/clock'
import { createGatewayTransport } from './preview/gatewayTransport'
import { reloadOnChange } from './preview/liveReload'
import { Preview } from './preview/Preview'
import { createWorld } from './world'

const parameters = new URLSearchParams(location.search)
const transport = createGatewayTransport({
  serverOrigin: parameters.get('server') ?? 'http://localhost:8000',
  gatewayOrigin: parameters.get('gateway') ?? 'http://127.0.0.1:8001'
})
const world = createWorld({ clock: createRealClock(), transport })

createRoot(document.getElementById('root')).render(<Preview world={world} />)
if (parameters.get('reload') !== 'off') reloadOnChange(document.getElementById('bundle').src)

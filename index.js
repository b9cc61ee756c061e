import './src/platform/polyfills'

import { AppRegistry } from 'react-native'

import { name as appName } from './app.json'
import { App } from './src/App'
import { createNativePlatform, createRootComponent, registerHeadlessTask } from './src/platform'
import { createRuntime } from './src/runtime'

// The runtime starts outside React: a launch by a service or by Bluetooth mounts no component.
const runtime = createRuntime(createNativePlatform())
runtime.start()

registerHeadlessTask()
AppRegistry.registerComponent(appName, () => createRootComponent(App, runtime))

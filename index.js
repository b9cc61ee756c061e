import './src/platform/polyfills'

import { AppRegistry } from 'react-native'

import { name as appName } from './app.json'
import { App } from './src/App'
import { createNativePlatform, createRootComponent, registerHeadlessTask } from './src/platform'
import { createRuntime } from './src/runtime'

// The runtime starts outside React: a launch by a service or by Bluetooth mounts no component.
const runtime = createRuntime(createNativePlatform())
runtime.start()
// iOS can launch the app before the first unlock, when no storage is readable. A started runtime ignores this.
runtime.platform.appState.onChange((isActive) => isActive && runtime.start())

registerHeadlessTask()
AppRegistry.registerComponent(appName, () => createRootComponent(App, runtime))

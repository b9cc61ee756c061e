export { NodeMapScreen } from './NodeMapScreen'

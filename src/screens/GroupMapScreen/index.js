export { GroupMapScreen } from './GroupMapScreen'

export { StartingScreen } from './StartingScreen'

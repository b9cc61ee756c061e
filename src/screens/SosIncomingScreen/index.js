export { SosIncomingScreen } from './SosIncomingScreen'

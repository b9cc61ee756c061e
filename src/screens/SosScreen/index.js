export { SosScreen } from './SosScreen'

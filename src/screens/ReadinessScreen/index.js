export { ReadinessScreen } from './ReadinessScreen'

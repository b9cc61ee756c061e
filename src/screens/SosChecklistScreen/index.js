export { SosChecklistScreen } from './SosChecklistScreen'

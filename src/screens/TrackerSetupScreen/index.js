export { TrackerSetupScreen } from './TrackerSetupScreen'

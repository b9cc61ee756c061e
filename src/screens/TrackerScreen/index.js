export { TrackerScreen } from './TrackerScreen'

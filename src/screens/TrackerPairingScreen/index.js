export { TrackerPairingScreen } from './TrackerPairingScreen'

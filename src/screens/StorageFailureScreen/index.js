export { StorageFailureScreen } from './StorageFailureScreen'

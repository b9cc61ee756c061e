export { CrashScreen } from './CrashScreen'

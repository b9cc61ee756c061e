export { JoinScreen } from './JoinScreen'

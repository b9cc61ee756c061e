export { CreateGroupScreen } from './CreateGroupScreen'

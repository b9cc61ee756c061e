export { GroupInfoScreen } from './GroupInfoScreen'

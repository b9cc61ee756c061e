export { ChatListScreen } from './ChatListScreen'

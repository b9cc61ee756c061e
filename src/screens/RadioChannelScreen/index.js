export { RadioChannelScreen } from './RadioChannelScreen'

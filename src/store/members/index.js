export { default } from './membersSlice'
export * from './membersSlice'
export * from './memberUpdates'

export { default } from './appSlice'
export * from './appSlice'
export * from './actions/deleteAllData'

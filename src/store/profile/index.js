export { default } from './profileSlice'
export * from './profileSlice'
export * from './actions/editProfile'

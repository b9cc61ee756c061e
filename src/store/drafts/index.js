export { default } from './draftsSlice'
export * from './draftsSlice'

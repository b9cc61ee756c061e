export { default } from './connectivitySlice'
export * from './connectivitySlice'

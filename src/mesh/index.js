export { createMeshLink } from './meshLink'

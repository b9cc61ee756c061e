export { createFakeBle } from './fakeBle'
export { createFakeMesh } from './fakeMesh'

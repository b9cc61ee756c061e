import { locationReducer } from './locationSlice'

export * from './isPositionFresh'
export * from './locationSlice'
export * from './actions/ownPosition'
export * from './actions/shareLocation'

export default locationReducer

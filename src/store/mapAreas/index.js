export { loadViewedCells, MAX_VIEWED_CELL_COUNT, recordViewedCells } from './actions'
export { layerChosen, mapAreasReducer as default, selectPreferredLayer, selectViewedCells } from './mapAreasSlice'

export const PERSISTED_KEYS = ['preferredLayer']

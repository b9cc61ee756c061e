import { createSlice } from '@reduxjs/toolkit'

const mapAreasSlice = createSlice({
  name: 'mapAreas',
  initialState: { preferredLayer: 'terrain', viewedCells: [] },
  reducers: {
    layerChosen(state, { payload: layer }) {
      state.preferredLayer = layer
    },
    viewedCellsLoaded(state, { payload: quadkeys }) {
      state.viewedCells = quadkeys
    }
  }
})

export const { layerChosen, viewedCellsLoaded } = mapAreasSlice.actions
export const mapAreasReducer = mapAreasSlice.reducer

/** 'terrain' or 'grid'. */
export const selectPreferredLayer = (state) => state.mapAreas.preferredLayer

/** Quadkeys of the cells that the terrain map has shown while online. */
export const selectViewedCells = (state) => state.mapAreas.viewedCells

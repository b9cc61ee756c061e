import { GoogleTerrainMap } from './GoogleTerrainMap'

export const createTerrainMap = () => GoogleTerrainMap

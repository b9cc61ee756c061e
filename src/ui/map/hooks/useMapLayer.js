import { useEffect, useState } from 'react'

import { useDispatch, useSelector } from 'react-redux'

import { selectHasInternet } from '../../../store/connectivity'
import { layerChosen, loadViewedCells, selectPreferredLayer, selectViewedCells } from '../../../store/mapAreas'
import { SECOND_MS } from '../../../tools/durations'
import { usePlatform } from '../..'
import { getCellCoverage } from '../layout/cells'

export const TILE_TIMEOUT_MS = 15 * SECOND_MS

/**
 * Chooses between the terrain map and the grid map. The grid replaces a preferred terrain map when the tiles fail
 * or, offline, when the area was never viewed; asking for terrain again overrides both. `noteReason` tells the user.
 */
export function useMapLayer({ isTerrainAllowed, initialViewport }) {
  const dispatch = useDispatch()
  const { TerrainMap, clock } = usePlatform()
  const preferredLayer = useSelector(selectPreferredLayer)
  const viewedCells = useSelector(selectViewedCells)
  const isOnline = useSelector(selectHasInternet)
  const [tileStatus, setTileStatus] = useState('pending')
  const [isTerrainRequested, setIsTerrainRequested] = useState(false)
  const hasTerrain = isTerrainAllowed && Boolean(TerrainMap)

  function getFallbackReason() {
    if (!hasTerrain || preferredLayer !== 'terrain') return null
    if (isOnline) return tileStatus === 'failed' ? 'tilesFailed' : null
    const isAreaViewed = isTerrainRequested || getCellCoverage(initialViewport, viewedCells).hasViewedCell
    return isAreaViewed ? null : 'areaNotSaved'
  }

  const fallbackReason = getFallbackReason()
  const isTerrain = hasTerrain && preferredLayer === 'terrain' && !fallbackReason

  useEffect(() => {
    // Without the stored cells, every area counts as not viewed, which selects the grid map.
    if (hasTerrain && !isOnline) dispatch(loadViewedCells()).catch(() => {})
  }, [dispatch, hasTerrain, isOnline])

  // Offline the SDK may draw its cached tiles and still not report a load, so the timeout applies online only.
  const isAwaitingTiles = isTerrain && isOnline && tileStatus === 'pending'
  useEffect(() => {
    if (!isAwaitingTiles) return undefined
    const timeoutId = clock.setTimeout(() => setTileStatus('failed'), TILE_TIMEOUT_MS)
    return () => clock.clearTimeout(timeoutId)
  }, [clock, isAwaitingTiles])

  function toggleLayer() {
    setTileStatus('pending')
    setIsTerrainRequested(!isTerrain)
    dispatch(layerChosen(isTerrain ? 'grid' : 'terrain'))
  }

  return {
    hasTerrain,
    isTerrain,
    isOnline,
    noteReason: isTerrain && !isOnline ? 'greyCells' : fallbackReason,
    areTilesLoaded: tileStatus === 'loaded',
    handleTilesLoaded: () => setTileStatus('loaded'),
    toggleLayer
  }
}

import { projectPosition } from './camera'

// Wider than the widest symbol, so that no two symbols overlap.
const CLUSTER_DISTANCE_DP = 62

const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((column) => [-1, 0, 1].map((row) => ({ column, row })))

const arePointsClose = (first, second) =>
  Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) < CLUSTER_DISTANCE_DP

/**
 * Groups `markers` into clusters `{ id, position, markers }` that are at least CLUSTER_DISTANCE_DP apart at `zoom`.
 * A cluster stands on its first marker, so it always marks a real position and stays still while the map pans.
 */
export function clusterMarkers(markers, zoom) {
  const worldViewport = { camera: { lat: 0, lon: markers[0]?.position.lon, zoom }, width: 0, height: 0 }
  const clustersByCell = new Map()
  const clusters = []

  for (const marker of markers) {
    const point = projectPosition(worldViewport, marker.position)
    const column = Math.floor(point.x / CLUSTER_DISTANCE_DP)
    const row = Math.floor(point.y / CLUSTER_DISTANCE_DP)
    const nearbyEntry = NEIGHBOR_OFFSETS.flatMap(
      (offset) => clustersByCell.get(`${column + offset.column}:${row + offset.row}`) ?? []
    ).find((entry) => arePointsClose(entry.point, point))

    if (nearbyEntry) {
      nearbyEntry.cluster.markers.push(marker)
    } else {
      const cluster = createCluster([marker])
      const cellKey = `${column}:${row}`
      clustersByCell.set(cellKey, [...(clustersByCell.get(cellKey) ?? []), { point, cluster }])
      clusters.push(cluster)
    }
  }
  return clusters
}

export const createCluster = (markers) => ({ id: markers[0].id, position: markers[0].position, markers })

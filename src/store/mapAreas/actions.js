import { viewedCellsLoaded } from './mapAreasSlice'

export const MAX_VIEWED_CELL_COUNT = 5000

export const loadViewedCells =
  () =>
  async (dispatch, getState, { database }) => {
    const rows = await database.query('SELECT quadkey FROM viewed_map_cells')
    dispatch(viewedCellsLoaded(rows.map((row) => row.quadkey)))
  }

/** Stores `quadkeys` and deletes the least recently viewed cells beyond MAX_VIEWED_CELL_COUNT. */
export const recordViewedCells =
  (quadkeys) =>
  (dispatch, getState, { database, platform }) =>
    database.transaction(async (query) => {
      await query('INSERT OR REPLACE INTO viewed_map_cells (quadkey, viewed_at) SELECT value, ? FROM json_each(?)', [
        platform.clock.now(),
        JSON.stringify(quadkeys)
      ])
      await query(
        `DELETE FROM viewed_map_cells WHERE quadkey IN (
           SELECT quadkey FROM viewed_map_cells ORDER BY viewed_at DESC LIMIT -1 OFFSET ?
         )`,
        [MAX_VIEWED_CELL_COUNT]
      )
    })

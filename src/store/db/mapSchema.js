export const MAP_SCHEMA_STATEMENTS = [
  `CREATE TABLE nodes (
    node_number INTEGER PRIMARY KEY,
    long_name TEXT,
    short_name TEXT,
    position TEXT,
    snr REAL,
    rssi INTEGER,
    hop_count INTEGER,
    last_heard_at INTEGER
  ) STRICT`,
  `CREATE TABLE viewed_map_cells (
    quadkey TEXT PRIMARY KEY,
    viewed_at INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`
]

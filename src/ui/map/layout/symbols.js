export const SYMBOL_SIZES = {
  member: { width: 44, height: 44 },
  sos: { width: 44, height: 44 },
  node: { width: 58, height: 32 },
  cluster: { width: 52, height: 52 },
  own: { width: 30, height: 30 }
}

const MAX_NAMED_MEMBER_COUNT = 2

export const getSymbolKind = ({ markers }) => (markers.length > 1 ? 'cluster' : markers[0].kind)

/** An SOS and the selected marker are never part of a cluster. */
export const isMarkerPinned = (marker, selectedId) => marker.kind === 'sos' || marker.id === selectedId

/** The texts `{ title, detail, isStacked }` that can label a cluster, in order of preference. */
export function listLabelTexts({ markers }) {
  const [first] = markers
  // A node's symbol shows its name.
  if (first.kind === 'node') return markers.length === 1 && first.detail ? [{ title: first.detail }] : []

  const oldest = markers.reduce((older, marker) => (marker.position.at < older.position.at ? marker : older))
  const title =
    markers.length > MAX_NAMED_MEMBER_COUNT
      ? `${first.name} +${markers.length - 1}`
      : markers.map((marker) => marker.name).join(', ')
  const { detail } = oldest
  return detail ? [{ title, detail }, { title, detail, isStacked: true }, { title }] : [{ title }]
}

export { MapLabel } from './MapLabel'
export { MapPreview } from './MapPreview'
export { NodeTag } from './NodeTag'
export { TrailMap } from './TrailMap'

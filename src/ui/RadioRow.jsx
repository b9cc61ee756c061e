import { Icon } from './Icon'
import { ListRow } from './ListRow'

export function RadioRow({ isSelected, ...rowProps }) {
  const indicator = isSelected ? (
    <Icon name="radiobox-marked" color="primary" />
  ) : (
    <Icon name="radiobox-blank" color="outline" />
  )

  return <ListRow role="radio" aria-checked={isSelected} trailing={indicator} {...rowProps} />
}

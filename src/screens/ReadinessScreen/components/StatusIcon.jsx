import { Icon } from '../../../ui'

const STATUS_ICONS = {
  passed: { name: 'check-circle', color: 'primary' },
  failed: { name: 'alert-circle', color: 'error' },
  manual: { name: 'help-circle-outline', color: 'onSurfaceVariant' }
}

export function StatusIcon({ status }) {
  return <Icon {...STATUS_ICONS[status]} />
}

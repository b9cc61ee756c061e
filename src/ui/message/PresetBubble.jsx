import { useTranslation } from 'react-i18next'

import { describeMessage } from '../../i18n'
import { QUICK_MESSAGE_ICONS, QUICK_MESSAGE_KEYS } from '../../protocol/quickMessages'
import { Bubble } from './Bubble'
import { Headline } from './Headline'

function getIcon({ kind, quickKey }) {
  if (kind === 'sos_cancel') return 'close-octagon-outline'
  return QUICK_MESSAGE_KEYS.includes(quickKey) ? QUICK_MESSAGE_ICONS[quickKey] : 'message-outline'
}

/** A quick message or the cancellation of an SOS, in the reader's language. */
export function PresetBubble(props) {
  const { t } = useTranslation()
  const text = describeMessage(t, props.message)

  return (
    <Bubble {...props} description={text}>
      <Headline icon={getIcon(props.message)} iconColor="onPrimary" discColor="primary" text={text} />
    </Bubble>
  )
}

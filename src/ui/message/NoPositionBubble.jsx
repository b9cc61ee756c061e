import { useTranslation } from 'react-i18next'

import { describeMessage } from '../../i18n'
import { Bubble } from './Bubble'
import { LocationTitle } from './LocationTitle'

/** "Location unavailable" from a phone that has never had a fix. */
export function NoPositionBubble(props) {
  const { t } = useTranslation()
  const detail = t('chat:location.noPosition')

  return (
    <Bubble {...props} description={`${describeMessage(t, props.message)}, ${detail}`}>
      <LocationTitle message={props.message} detail={detail} />
    </Bubble>
  )
}

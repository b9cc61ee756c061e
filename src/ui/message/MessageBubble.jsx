import { LocationBubble } from './LocationBubble'
import { NoPositionBubble } from './NoPositionBubble'
import { PresetBubble } from './PresetBubble'
import { SosBubble } from './SosBubble'
import { TextBubble } from './TextBubble'

/** `onShowDetails` and `onRetry` receive the message id. Without them the bubble is a static preview. */
export function MessageBubble(props) {
  switch (props.message.kind) {
    case 'quick':
    case 'sos_cancel':
      return <PresetBubble {...props} />
    case 'location':
      return props.message.position ? <LocationBubble {...props} /> : <NoPositionBubble {...props} />
    case 'sos':
      return <SosBubble {...props} />
    default:
      return <TextBubble {...props} />
  }
}

import alerts from './alerts.json'
import chat from './chat.json'
import common from './common.json'
import maps from './maps.json'
import messages from './messages.json'
import sos from './sos.json'
import tracker from './tracker.json'

export default { alerts, chat, common, maps, messages, sos, tracker }

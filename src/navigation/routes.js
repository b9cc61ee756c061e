import { AboutScreen } from '../screens/AboutScreen'
import { ChatScreen } from '../screens/ChatScreen'
import { ChatListScreen } from '../screens/ChatListScreen'
import { ContactsScreen } from '../screens/ContactsScreen'
import { CreateGroupScreen } from '../screens/CreateGroupScreen'
import { GroupInfoScreen } from '../screens/GroupInfoScreen'
import { GroupMapScreen } from '../screens/GroupMapScreen'
import { InviteScreen } from '../screens/InviteScreen'
import { JoinScreen } from '../screens/JoinScreen'
import { LicensesScreen } from '../screens/LicensesScreen'
import { NodeMapScreen } from '../screens/NodeMapScreen'
import { RadioChannelScreen } from '../screens/RadioChannelScreen'
import { ReadinessScreen } from '../screens/ReadinessScreen'
import { SettingsScreen } from '../screens/SettingsScreen'
import { SosScreen } from '../screens/SosScreen'
import { SosChecklistScreen } from '../screens/SosChecklistScreen'
import { SosIncomingScreen } from '../screens/SosIncomingScreen'
import { TrackerScreen } from '../screens/TrackerScreen'
import { TrackerPairingScreen } from '../screens/TrackerPairingScreen'
import { TrackerSetupScreen } from '../screens/TrackerSetupScreen'

/** The screens after onboarding, by route name. The first is the initial route. */
export const ROUTES = {
  ChatList: ChatListScreen,
  About: AboutScreen,
  Chat: ChatScreen,
  Contacts: ContactsScreen,
  CreateGroup: CreateGroupScreen,
  GroupInfo: GroupInfoScreen,
  GroupMap: GroupMapScreen,
  Invite: InviteScreen,
  Join: JoinScreen,
  Licenses: LicensesScreen,
  NodeMap: NodeMapScreen,
  RadioChannel: RadioChannelScreen,
  Readiness: ReadinessScreen,
  Settings: SettingsScreen,
  Sos: SosScreen,
  SosChecklist: SosChecklistScreen,
  SosIncoming: SosIncomingScreen,
  Tracker: TrackerScreen,
  TrackerPairing: TrackerPairingScreen,
  TrackerSetup: TrackerSetupScreen
}

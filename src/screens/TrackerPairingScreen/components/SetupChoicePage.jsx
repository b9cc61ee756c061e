import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { selectGroups } from '../../../store/groups'
import { keepTrackerSetup, selectHasGroupChannel } from '../../../store/tracker'
import { AppHeader, Button, InfoNote, Screen, useIsCompact, useSingleFlight } from '../../../ui'
import { ChannelsSection, LockedTrackerNote, NetworkSection, PageIntro } from '../../../ui/tracker'

const selectMissingGroupNames = (state) =>
  selectGroups(state)
    .filter(({ id }) => !selectHasGroupChannel(state, id))
    .map(({ name }) => name)

export function SetupChoicePage({ tracker }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dispatch = useDispatch()
  const isCompact = useIsCompact()
  const missingGroupNames = useSelector(selectMissingGroupNames, shallowEqual)
  const [keepSetup, isKeeping] = useSingleFlight(() => dispatch(keepTrackerSetup()))
  const isWritable = !tracker.isManaged && !tracker.isLicensed

  const buttons = (
    <>
      <Button label={t('tracker:choice.keep')} isLoading={isKeeping} onPress={keepSetup} />
      {isWritable && (
        <Button label={t('tracker:setup.open')} variant="outlined" onPress={() => navigation.replace('TrackerSetup')} />
      )}
    </>
  )

  // Two pinned buttons would leave a small screen no room for the content.
  return (
    <Screen
      header={<AppHeader title={t('tracker:pairing.title')} subtitle={tracker.name} />}
      footer={!isCompact && buttons}
    >
      <PageIntro title={t('tracker:choice.title')} message={t('tracker:choice.message')} />
      <LockedTrackerNote tracker={tracker} />
      <NetworkSection region={tracker.region} preset={tracker.preset} />
      <ChannelsSection />
      {isWritable && missingGroupNames.length > 0 && (
        <InfoNote>{t('tracker:choice.missingGroups', { names: missingGroupNames.join(', ') })}</InfoNote>
      )}
      {isCompact && buttons}
    </Screen>
  )
}

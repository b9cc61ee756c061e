import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { getReach } from '../../protocol/reach'
import { selectAllMembers } from '../../store/members'
import { selectOwnSosAlert } from '../../store/sos'
import { describeReach } from './describeReach'
import { SosBannerRow } from './SosBannerRow'

export function OwnSosBannerRow({ session }) {
  const { groupId } = session
  const { t } = useTranslation()
  const navigation = useNavigation()
  const alert = useSelector((state) => selectOwnSosAlert(state, session))
  const members = useSelector((state) => selectAllMembers(state, groupId))

  return (
    <SosBannerRow
      title={t('sos:banner.own')}
      detail={alert ? describeReach(t, getReach(alert.message, members)) : t('sos:reach.nobody')}
      onPress={() => navigation.navigate('Sos', { groupId }, { pop: true })}
    />
  )
}

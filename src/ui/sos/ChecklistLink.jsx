import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Card, ListRow } from '..'

/** With `groupId` and `memberId`, the checklist shows that member's position in place of this phone's. */
export function ChecklistLink({ groupId, memberId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <Card padded={false}>
      <ListRow
        icon="clipboard-list-outline"
        title={t('sos:checklist.title')}
        description={t('sos:checklist.linkDetail')}
        onPress={() => navigation.navigate('SosChecklist', { groupId, memberId })}
      />
    </Card>
  )
}

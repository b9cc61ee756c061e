import { useState } from 'react'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { LANGUAGES } from '../../../i18n'
import { selectProfile } from '../../../store/profile'
import { ListRow, SettingsSection } from '../../../ui'
import { DisplayNameSheet } from './DisplayNameSheet'
import { LanguageSheet } from './LanguageSheet'

export function ProfileSection() {
  const { t } = useTranslation()
  const { displayName, language } = useSelector(selectProfile)
  const [openSheet, setOpenSheet] = useState(null)
  const closeSheet = () => setOpenSheet(null)

  return (
    <>
      <SettingsSection title={t('common:settings.sections.you')}>
        <ListRow
          icon="account-outline"
          title={t('common:settings.displayName')}
          description={displayName}
          onPress={() => setOpenSheet('displayName')}
        />
        <ListRow
          icon="translate"
          title={t('common:settings.language')}
          description={LANGUAGES.find(({ code }) => code === language)?.name}
          onPress={() => setOpenSheet('language')}
        />
      </SettingsSection>
      <DisplayNameSheet visible={openSheet === 'displayName'} displayName={displayName} onDismiss={closeSheet} />
      <LanguageSheet visible={openSheet === 'language'} language={language} onDismiss={closeSheet} />
    </>
  )
}

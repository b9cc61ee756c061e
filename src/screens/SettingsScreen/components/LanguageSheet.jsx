import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { LANGUAGES } from '../../../i18n'
import { setLanguage } from '../../../store/profile'
import { BottomSheet, RadioRow, SettingsSection, useSingleFlight } from '../../../ui'

export function LanguageSheet({ visible, language, onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  const [chooseLanguage] = useSingleFlight(async (code) => {
    await dispatch(setLanguage(code))
    onDismiss()
  })

  return (
    <BottomSheet visible={visible} title={t('common:settings.language')} onDismiss={onDismiss}>
      <SettingsSection dividerInset={16}>
        {LANGUAGES.map(({ code, name }) => (
          <RadioRow
            key={code}
            title={name}
            accessibilityLanguage={code}
            isSelected={code === language}
            onPress={() => chooseLanguage(code)}
          />
        ))}
      </SettingsSection>
    </BottomSheet>
  )
}

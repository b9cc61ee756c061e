import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button, ButtonRow, InfoNote } from '../../../ui'
import { NavigateButton, PanelDetails, PositionSummary } from '../../../ui/map/panel'

export function MemberDetails({ groupId, entry, onShowLatest }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id, name, position, offset, isSos, hasNewerPosition } = entry

  return (
    <PanelDetails>
      {position ? (
        <PositionSummary position={position} offset={offset} arrowColor={isSos ? 'sosText' : 'primary'} />
      ) : (
        <InfoNote tone="muted" icon="map-marker-question-outline">
          {t('maps:group.noPositionDetails', { name })}
        </InfoNote>
      )}
      <ButtonRow>
        {position && <NavigateButton position={position} name={name} />}
        {hasNewerPosition && (
          <Button
            variant="outlined"
            size="medium"
            icon="update"
            label={t('maps:group.showLatest')}
            onPress={onShowLatest}
          />
        )}
        {isSos && (
          <Button
            size="medium"
            icon="alert-octagon"
            label={t('maps:group.openSos')}
            onPress={() => navigation.navigate('SosIncoming', { groupId, memberId: id })}
          />
        )}
      </ButtonRow>
    </PanelDetails>
  )
}

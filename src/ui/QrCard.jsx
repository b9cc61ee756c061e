import { View } from 'react-native'

import { HeroCard } from './HeroCard'
import { QrCode } from './QrCode'
import { Text } from './Text'

export function QrCard({ title, caption, value, label }) {
  return (
    <HeroCard>
      <View>
        <Text role="heading" variant="headlineSmall" align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {caption}
        </Text>
      </View>
      <QrCode value={value} label={label} />
    </HeroCard>
  )
}

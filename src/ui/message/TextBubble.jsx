import { useMemo } from 'react'
import { StyleSheet } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Text } from '..'
import { Bubble } from './Bubble'
import { splitLinks } from './splitLinks'
import { useOpenLink } from './useOpenLink'

const PREVIEW_LINE_COUNT = 4

export function TextBubble(props) {
  const { message, onShowDetails } = props
  const { t } = useTranslation()
  const openLink = useOpenLink()
  const segments = useMemo(() => splitLinks(message.body), [message.body])

  const linkActions = segments
    .filter((segment) => segment.url)
    .map((segment, index) => ({
      name: `link${index}`,
      label: t('chat:link.open', { link: segment.text }),
      run: () => openLink(segment.url)
    }))

  return (
    <Bubble {...props} description={message.body} actions={linkActions}>
      <Text variant="bodyLarge" numberOfLines={onShowDetails ? undefined : PREVIEW_LINE_COUNT}>
        {segments.map(({ text, url }, index) =>
          url ? (
            <Text
              key={index}
              role="link"
              variant="bodyLarge"
              color="primary"
              onPress={() => openLink(url)}
              onLongPress={() => onShowDetails?.(message.id)}
              style={styles.link}
            >
              {text}
            </Text>
          ) : (
            text
          )
        )}
      </Text>
    </Bubble>
  )
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } })

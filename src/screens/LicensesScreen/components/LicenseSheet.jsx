import { BottomSheet, InfoNote, Text } from '../../../ui'

/** Visible while `work` is set. `texts` are the licence texts that `work.textIndexes` refers to. */
export function LicenseSheet({ work, texts, onDismiss }) {
  // One Text for each paragraph: iOS does not draw a Text as tall as the GPL.
  const paragraphs = work?.textIndexes.flatMap((textIndex) => texts[textIndex].split('\n\n'))

  return (
    <BottomSheet visible={work !== null} title={work?.name} onDismiss={onDismiss}>
      <InfoNote tone="muted" icon="scale-balance" title={work?.license}>
        {work?.notice || null}
      </InfoNote>
      {paragraphs?.map((paragraph, index) => (
        <Text key={index} variant="bodySmall" color="onSurfaceVariant">
          {paragraph}
        </Text>
      ))}
    </BottomSheet>
  )
}

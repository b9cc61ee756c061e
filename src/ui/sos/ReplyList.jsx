import { useTranslation } from 'react-i18next'

import { Card, SectionHeading, useStyles } from '..'
import { ReplyRow } from './ReplyRow'

/** Who has answered `alert` with "On my way" or "I called 112". */
export function ReplyList({ alert }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  if (alert.replies.length === 0) return null

  return (
    <Card style={styles.card}>
      <SectionHeading>{t('sos:replies.heading')}</SectionHeading>
      {alert.replies.map((reply) => (
        <ReplyRow key={reply.id} alert={alert} reply={reply} />
      ))}
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing(1), paddingVertical: spacing(1.5) }
})

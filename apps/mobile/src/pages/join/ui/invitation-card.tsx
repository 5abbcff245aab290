import type { Invitation } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormatDate } from '@/shared/lib/format-date'
import { useAnnouncement } from '@/shared/lib/use-announcement'
import { Card, Heading, Text } from '@/shared/ui'

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const { t } = useTranslation('join')
  const formatDate = useFormatDate()
  const organizerText = t('organizer', { name: invitation.organizerName })
  useAnnouncement(organizerText)

  return (
    <Card variant="accent" className="gap-1">
      <Text variant="secondary" tone="accent">
        {organizerText}
      </Text>
      <Heading variant="headline" tone="accent">
        {invitation.snapshot.title}
      </Heading>
      <Text variant="secondary" tone="accent">
        {t('deadline', { deadline: formatDate(invitation.deadline, 'deadline') })}
      </Text>
    </Card>
  )
}

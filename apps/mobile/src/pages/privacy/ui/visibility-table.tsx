import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { Card, InfoRow, Text } from '@/shared/ui'

const VISIBILITY_LEVELS = [
  { level: 'private', icon: 'lock-closed', subjects: ['capacity', 'ownPart', 'drafts'] },
  { level: 'afterDeadline', icon: 'time-outline', subjects: ['grades', 'totals'] },
  { level: 'shared', icon: 'eye-outline', subjects: ['round', 'members', 'record'] },
] as const

/** Groups its rows by who sees them, so it needs no columns and reflows at any text size. */
export function VisibilityTable(): ReactNode {
  const { t } = useTranslation('privacy')
  return (
    <Card className="gap-1.5 p-2">
      {VISIBILITY_LEVELS.map(({ level, icon, subjects }) => {
        const isPrivate = level === 'private'
        const tone = isPrivate ? 'accent' : 'default'
        return (
          <View key={level} testID={`visibility-${level}`}>
            <View
              accessible
              className={cn('rounded-control p-3', isPrivate ? 'bg-accent' : 'bg-muted')}
            >
              <InfoRow
                icon={icon}
                iconTone={tone}
                textTone={tone}
                title={t(`visibility.levels.${level}.title`)}
                description={t(`visibility.levels.${level}.description`)}
              />
            </View>
            {subjects.map((subject, index) => (
              <View
                key={subject}
                className={cn('mx-3 py-2.5', index > 0 && 'border-t border-border')}
              >
                <Text>{t(`visibility.subjects.${subject}`)}</Text>
              </View>
            ))}
          </View>
        )
      })}
    </Card>
  )
}

import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { useIsStackedLayout } from '@/shared/lib/use-is-stacked-layout'
import { Icon, Pill, Text } from '@/shared/ui'
import { DiagramLinks, type DiagramLink } from './diagram-links'

const MEMBER_COLORS = [
  { className: 'bg-illustration-teal', variable: '--color-illustration-teal' },
  { className: 'bg-illustration-orange', variable: '--color-illustration-orange' },
  { className: 'bg-illustration-indigo', variable: '--color-illustration-indigo' },
]

const SHARE_LINKS: DiagramLink[] = MEMBER_COLORS.flatMap(({ variable }, fromColumn) =>
  MEMBER_COLORS.map((_, toColumn) => ({ fromColumn, toColumn, colorVariable: variable })),
)

const PARTIAL_SUM_LINKS: DiagramLink[] = MEMBER_COLORS.map((_, fromColumn) => ({
  fromColumn,
  toColumn: 1,
  colorVariable: '--color-input',
}))

/** Three members' shares cross to three phones, whose partial sums join into the total. */
export function SharingDiagram(): ReactNode {
  const { t } = useTranslation('privacy')
  return (
    <View accessible role="img" aria-label={t('diagram.summary')}>
      <View className="flex-row">
        {MEMBER_COLORS.map(({ className }, index) => (
          <MemberNode
            key={className}
            label={index === 0 ? t('diagram.self') : t('diagram.relative')}
            colorClassName={className}
          />
        ))}
      </View>
      <View>
        <DiagramLinks links={SHARE_LINKS} height={104} />
        <View className="absolute inset-0 items-center justify-center">
          <Pill tone="muted" icon="lock-closed" label={t('diagram.pieces')} />
        </View>
      </View>
      <View className="flex-row">
        {MEMBER_COLORS.map(({ className }) => (
          <PhoneNode key={className} />
        ))}
      </View>
      <DiagramLinks links={PARTIAL_SUM_LINKS} height={44} />
      <View className="max-w-full flex-row items-center gap-2 self-center rounded-card bg-primary px-5 py-2.5">
        <Icon name="people" tone="onPrimary" />
        <Text weight="semibold" tone="onPrimary" className="shrink">
          {t('diagram.total')}
        </Text>
      </View>
    </View>
  )
}

interface MemberNodeProps {
  label: string
  colorClassName: string
}

function MemberNode({ label, colorClassName }: MemberNodeProps): ReactNode {
  const isStacked = useIsStackedLayout()
  return (
    <View className="flex-1 items-center gap-1.5">
      {!isStacked && <Text variant="label">{label}</Text>}
      <View className={cn('h-12 w-16 items-center justify-center rounded-2xl', colorClassName)}>
        <Icon name="person" />
      </View>
    </View>
  )
}

function PhoneNode(): ReactNode {
  return (
    <View className="flex-1 items-center">
      <View className="items-center gap-1 rounded-control border-2 border-input bg-background px-2 pt-1.5 pb-3">
        <View className="mb-1 h-1 w-3.5 rounded-full bg-input" />
        {MEMBER_COLORS.map(({ className }) => (
          <View key={className} className={cn('h-3.5 w-7 rounded-sm', className)} />
        ))}
      </View>
    </View>
  )
}

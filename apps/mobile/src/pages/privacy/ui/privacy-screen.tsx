import { Fragment, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, Divider, Heading, InfoRow, Screen, Text } from '@/shared/ui'
import { SharingDiagram } from './sharing-diagram'
import { VisibilityTable } from './visibility-table'

const STEPS = [
  { name: 'split', icon: 'extension-puzzle-outline' },
  { name: 'exchange', icon: 'shuffle-outline' },
  { name: 'sum', icon: 'add-circle-outline' },
] as const

const LIMITS = [
  { name: 'subtraction', icon: 'people-outline' },
  { name: 'totals', icon: 'calculator-outline' },
  { name: 'grades', icon: 'star-half-outline' },
  { name: 'room', icon: 'bed-outline' },
  { name: 'honesty', icon: 'heart-outline' },
  { name: 'server', icon: 'shield-checkmark-outline' },
] as const

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('privacy')
  return (
    <Screen testID="screen-privacy" title={t('title')} subtitle={t('subtitle')}>
      <Card className="gap-4">
        <SharingDiagram />
        <Divider />
        {STEPS.map(({ name, icon }) => (
          <InfoRow
            key={name}
            icon={icon}
            title={t(`steps.${name}.title`)}
            description={t(`steps.${name}.description`)}
          />
        ))}
      </Card>
      <Heading className="mt-1">{t('visibility.title')}</Heading>
      <VisibilityTable />
      <View className="mt-1 gap-0.5">
        <Heading>{t('limits.title')}</Heading>
        <Text variant="secondary">{t('limits.description')}</Text>
      </View>
      <Card>
        {LIMITS.map(({ name, icon }, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <InfoRow
              icon={icon}
              title={t(`limits.${name}.title`)}
              description={t(`limits.${name}.description`)}
            />
          </Fragment>
        ))}
      </Card>
    </Screen>
  )
}

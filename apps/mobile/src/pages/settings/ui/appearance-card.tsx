import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { APPEARANCES, useUpdateSettings, type Settings } from '@/entities/settings'
import { ActionError, Card, ChoiceGroup, Heading } from '@/shared/ui'

export function AppearanceCard({ appearance }: Pick<Settings, 'appearance'>): ReactNode {
  const { t } = useTranslation('settings')
  const updateSettings = useUpdateSettings()

  return (
    <Card>
      <Heading>{t('appearance.title')}</Heading>
      <ChoiceGroup
        label={t('appearance.title')}
        choices={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
        selectedValue={appearance}
        onSelect={(value) => updateSettings.mutate({ appearance: value })}
        columnCount={3}
        testID="appearance"
      />
      <ActionError error={updateSettings.error} />
    </Card>
  )
}

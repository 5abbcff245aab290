import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useSettings } from '@/entities/settings'
import { useServices } from '@/shared/services'
import { QueryBoundary, Screen, Text } from '@/shared/ui'
import { AppearanceCard } from './appearance-card'
import { DisplayNameForm } from './display-name-form'
import { LimitsCard } from './limits-card'
import { PrivacyLink } from './privacy-link'
import { RemindersCard } from './reminders-card'

const TEST_ID = 'screen-settings'

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings')
  const { appVersion } = useServices()
  const settingsQuery = useSettings()

  return (
    <QueryBoundary query={settingsQuery} testID={TEST_ID}>
      {(settings) => (
        <Screen testID={TEST_ID} title={t('title')}>
          <DisplayNameForm displayName={settings.displayName} />
          <RemindersCard isEnabled={settings.areRemindersEnabled} />
          <AppearanceCard appearance={settings.appearance} />
          <PrivacyLink />
          <LimitsCard />
          <Text variant="secondary" className="text-center">
            {t('version', { version: appVersion })}
          </Text>
        </Screen>
      )}
    </QueryBoundary>
  )
}

import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, Heading, SplitRow, Text } from '@/shared/ui'

export function SafetyCodeCard({ safetyCode }: { safetyCode: string }): ReactNode {
  const { t } = useTranslation('roundStatus')
  return (
    <Card className="gap-1">
      <SplitRow>
        <Heading variant="body" weight="semibold">
          {t('safetyCode.title')}
        </Heading>
        <Text selectable weight="medium" isTabular testID="safety-code">
          {formatSafetyCode(safetyCode)}
        </Text>
      </SplitRow>
      <Text variant="secondary">{t('safetyCode.description')}</Text>
    </Card>
  )
}

/** Returns groups of four characters, to be read aloud: "3FA9 1C07 BE52". */
function formatSafetyCode(safetyCode: string): string {
  return safetyCode.toUpperCase().replace(/.{4}(?=.)/g, '$& ')
}

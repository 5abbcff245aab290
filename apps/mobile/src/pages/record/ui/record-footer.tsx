import type { RoundDetails } from '@kinpact/sync'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionError, ActionSheet, Button, Columns, Text } from '@/shared/ui'
import { useExportRecord } from '../model/use-export-record'

const EXPORT_FORMATS = [
  { extension: 'pdf', icon: 'document-text-outline' },
  { extension: 'json', icon: 'shield-checkmark-outline' },
] as const

export function RecordFooter({ round }: { round: RoundDetails }): ReactNode {
  const { t } = useTranslation('record')
  const [isChoosingFormat, setIsChoosingFormat] = useState(false)
  const exportRecord = useExportRecord(round)

  return (
    <>
      <ActionError error={exportRecord.error} />
      {round.state === 'sealed' && (
        <Text variant="secondary" className="text-center">
          {t('saveCopy')}
        </Text>
      )}
      <Columns>
        {round.canAddCorrection && (
          <Button
            label={t('correction.title')}
            variant="secondary"
            onPress={() => router.navigate(`/round/${round.id}/correction`)}
            testID="add-correction"
          />
        )}
        <Button
          label={t('export.label')}
          icon="share-outline"
          variant={round.nextAction ? 'secondary' : 'primary'}
          isDisabled={round.record.entries.length === 0}
          isBusy={exportRecord.isPending}
          onPress={() => setIsChoosingFormat(true)}
          testID="export-record"
        />
      </Columns>
      <ActionSheet
        isOpen={isChoosingFormat}
        title={t('export.title')}
        actions={EXPORT_FORMATS.map(({ extension, icon }) => ({
          icon,
          label: t(`export.${extension}`),
          description: t(`export.${extension}Description`),
          onPress: () => exportRecord.mutate(extension),
          testID: `export-${extension}`,
        }))}
        onClose={() => setIsChoosingFormat(false)}
      />
    </>
  )
}

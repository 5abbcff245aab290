import { clamp } from 'date-fns/clamp'
import { useState, type ReactNode } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useFormatDate } from '@/shared/lib/format-date'
import { useClient, useServices } from '@/shared/services'
import { Card, ChoiceGroup, Divider, ErrorText, Heading, InfoRow } from '@/shared/ui'
import {
  createPresetDeadline,
  DEADLINE_CHOICES,
  getDeadlineRange,
  type DeadlineChoice,
} from '../model/deadline'
import type { OpeningValues } from '../model/opening-form'

export function DeadlineField({ control }: { control: Control<OpeningValues> }): ReactNode {
  const { t } = useTranslation('openRound', { keyPrefix: 'deadline' })
  const client = useClient()
  const { field, fieldState } = useController({ control, name: 'deadline' })
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  function handleSelect(choice: DeadlineChoice): void {
    if (choice === 'custom') setIsPickerOpen(true)
    else field.onChange(createPresetDeadline(choice, client.getServerTime()))
  }

  function handleConfirm(date: Date): void {
    setIsPickerOpen(false)
    field.onChange({ choice: 'custom', date })
  }

  return (
    <Card>
      <Heading>{t('heading')}</Heading>
      <ChoiceGroup
        label={t('heading')}
        choices={DEADLINE_CHOICES.map((value) => ({ value, label: t(`choices.${value}`) }))}
        selectedValue={field.value.choice}
        onSelect={handleSelect}
        columnCount={2}
        testID="deadline"
      />
      <ErrorText message={fieldState.error?.message} />
      <Divider />
      <DeadlineSummary date={field.value.date} isValid={!fieldState.invalid} />
      {isPickerOpen && (
        <DeadlinePicker
          date={field.value.date}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  )
}

function DeadlineSummary({ date, isValid }: { date: Date; isValid: boolean }): ReactNode {
  const { t } = useTranslation('openRound', { keyPrefix: 'deadline' })
  const formatDate = useFormatDate()
  const title = isValid
    ? t('summary', { deadline: formatDate(date, 'deadline') })
    : t('invalidSummary', { deadline: formatDate(date, 'timestamp') })

  return <InfoRow icon="time-outline" title={title} description={isValid ? t('hint') : undefined} />
}

interface DeadlinePickerProps {
  date: Date
  onConfirm(date: Date): void
  onCancel(): void
}

function DeadlinePicker({ date, onConfirm, onCancel }: DeadlinePickerProps): ReactNode {
  const { t } = useTranslation('openRound')
  const { client, DatePicker } = useServices()
  const [range] = useState(() => getDeadlineRange(client.getServerTime()))

  return (
    <DatePicker
      mode="datetime"
      title={t('deadline.pickerTitle')}
      initialDate={clamp(date, range)}
      minimumDate={range.start}
      maximumDate={range.end}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  )
}

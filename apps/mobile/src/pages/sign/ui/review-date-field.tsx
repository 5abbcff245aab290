import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { addYears } from 'date-fns/addYears'
import { parseISO } from 'date-fns/parseISO'
import { startOfDay } from 'date-fns/startOfDay'
import { useState, type ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { useFormatDate } from '@/shared/lib/format-date'
import { useServices } from '@/shared/services'
import { Button, ErrorText, IconButton, Text } from '@/shared/ui'
import { convertToCalendarDate, type StartForm } from '../model/start-form'

const INITIAL_OFFSET_MONTHS = 3
const MAX_OFFSET_YEARS = 10

export function ReviewDateField({ control }: Pick<StartForm, 'control'>): ReactNode {
  const { t } = useTranslation('sign')
  const { client, DatePicker } = useServices()
  const formatDate = useFormatDate()
  const { field, fieldState } = useController({ control, name: 'reviewDate' })
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const today = startOfDay(client.getServerTime())
  const hasDate = field.value !== ''

  function handleOpen(): void {
    Keyboard.dismiss()
    setIsPickerOpen(true)
  }

  function handleConfirm(date: Date): void {
    setIsPickerOpen(false)
    field.onChange(convertToCalendarDate(date))
  }

  return (
    <View className="gap-1.5">
      <Text variant="label">{t('start.reviewDate')}</Text>
      <View className="flex-row items-center gap-2.5">
        <Button
          label={hasDate ? formatDate(field.value, 'calendarDate') : t('start.chooseDate')}
          icon="calendar-outline"
          variant="secondary"
          className="flex-1 justify-start border border-input bg-card"
          onPress={handleOpen}
          testID="field-reviewDate"
        />
        {hasDate && (
          <IconButton
            icon="close"
            label={t('start.removeDate')}
            onPress={() => field.onChange('')}
          />
        )}
      </View>
      <ErrorText message={fieldState.error?.message} />
      <Text variant="secondary">{t('start.reviewDateHint')}</Text>
      {isPickerOpen && (
        <DatePicker
          mode="date"
          title={t('start.pickerTitle')}
          initialDate={hasDate ? parseISO(field.value) : addMonths(today, INITIAL_OFFSET_MONTHS)}
          minimumDate={addDays(today, 1)}
          maximumDate={addYears(today, MAX_OFFSET_YEARS)}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  )
}

import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { addYears } from 'date-fns/addYears'
import { parseISO } from 'date-fns/parseISO'
import { startOfDay } from 'date-fns/startOfDay'
import { useState, type ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormatDate } from '@/shared/lib/format-date'
import { useServices } from '@/shared/services'
import { ErrorText, IconButton, PickerField, Text } from '@/shared/ui'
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

  function handleConfirm(date: Date): void {
    setIsPickerOpen(false)
    field.onChange(convertToCalendarDate(date))
  }

  return (
    <View className="gap-1.5">
      <PickerField
        label={t('start.reviewDate')}
        valueText={hasDate ? formatDate(field.value, 'calendarDate') : t('start.chooseDate')}
        icon="calendar-outline"
        action={
          hasDate && (
            <IconButton
              icon="close"
              label={t('start.removeDate')}
              onPress={() => field.onChange('')}
            />
          )
        }
        onOpen={() => setIsPickerOpen(true)}
        testID="field-reviewDate"
      />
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

import DateTimePicker from '@react-native-community/datetimepicker'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { DatePickerProps } from '@/shared/services'
import { Button, Sheet } from '@/shared/ui'

export function IosDatePicker({
  mode,
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation()
  const [selectedDate, setSelectedDate] = useState(initialDate)

  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <View className="items-center">
        <DateTimePicker
          mode={mode}
          display="spinner"
          value={selectedDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onValueChange={(_event, date) => setSelectedDate(date)}
          testID="date-picker-input"
        />
      </View>
      <Button
        label={t('done')}
        onPress={() => onConfirm(selectedDate)}
        testID="date-picker-confirm"
      />
      <Button label={t('cancel')} variant="secondary" onPress={onCancel} />
    </Sheet>
  )
}

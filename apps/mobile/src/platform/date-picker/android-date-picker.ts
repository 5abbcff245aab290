import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import type { DatePickerProps } from '@/shared/services'

/** Opens the dialogs once. The library's component would reset the selection on each render. */
export function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const handleMount = useEffectEvent(() => openDateDialog(props))

  useEffect(() => {
    handleMount()
    return dismissDialogs
  }, [])

  return null
}

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
function openDateDialog(props: DatePickerProps): void {
  const { mode, initialDate, minimumDate, maximumDate, onConfirm, onCancel } = props
  DateTimePickerAndroid.open({
    mode: 'date',
    value: initialDate,
    minimumDate,
    maximumDate,
    onValueChange: (_event, date) =>
      mode === 'datetime' ? openTimeDialog(date, props) : onConfirm(date),
    onDismiss: onCancel,
    onError: onCancel,
  })
}

function openTimeDialog(date: Date, { onConfirm, onCancel }: DatePickerProps): void {
  DateTimePickerAndroid.open({
    mode: 'time',
    value: date,
    onValueChange: (_event, dateTime) => onConfirm(dateTime),
    onDismiss: onCancel,
    onError: onCancel,
  })
}

function dismissDialogs(): void {
  void DateTimePickerAndroid.dismiss('date')
  void DateTimePickerAndroid.dismiss('time')
}

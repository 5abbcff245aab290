import { FONT_FAMILIES } from '@kinpact/tokens'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { useState, type ReactNode } from 'react'
import type { DatePickerProps } from '@/shared/services'
import { Button, Sheet } from '@/shared/ui'

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
}

export function BrowserDatePicker({
  mode,
  title,
  initialDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  const { type, pattern } = INPUTS[mode]
  const [text, setText] = useState(format(initialDate, pattern))

  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <input
        type={type}
        aria-label={title}
        data-testid="date-picker-input"
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          padding: 14,
          border: '1px solid var(--color-input)',
          borderRadius: 12,
          color: 'var(--color-foreground)',
          font: `16px ${FONT_FAMILIES.regular}`,
        }}
      />
      <Button
        label="Done"
        isDisabled={text === ''}
        onPress={() => onConfirm(parseISO(text))}
        testID="date-picker-confirm"
      />
    </Sheet>
  )
}

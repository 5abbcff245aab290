import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../button'
import { ActionError } from '../error-text'
import { Text } from '../text'
import { Sheet } from './sheet'

interface ConfirmSheetProps {
  isOpen: boolean
  title: string
  description: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  isBusy?: boolean
  error?: Error | null
  onConfirm(): void
  onCancel(): void
  /** Shown between the description and the buttons. */
  children?: ReactNode
}

export function ConfirmSheet({
  isOpen,
  title,
  description,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  error = null,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onCancel} testID="confirm-sheet">
      <Text tone="muted">{description}</Text>
      {children}
      <ActionError error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
        className="mt-2"
        testID="confirm-sheet-confirm"
      />
      <Button
        label={cancelLabel ?? t('cancel')}
        variant="secondary"
        onPress={onCancel}
        testID="confirm-sheet-cancel"
      />
    </Sheet>
  )
}

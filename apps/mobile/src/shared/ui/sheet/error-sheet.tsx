import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../button'
import { ActionError } from '../error-text'
import { Sheet } from './sheet'

interface ErrorSheetProps {
  title: string
  /** The sheet is open while this is not null. */
  error: Error | null
  onClose(): void
}

/** Reports the failure of a menu action, whose button is no longer on the screen. */
export function ErrorSheet({ title, error, onClose }: ErrorSheetProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Sheet isOpen={error !== null} title={title} onClose={onClose}>
      <ActionError error={error} />
      <Button label={t('close')} variant="secondary" onPress={onClose} />
    </Sheet>
  )
}

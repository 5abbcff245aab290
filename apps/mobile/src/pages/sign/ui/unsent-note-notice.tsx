import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { UnsentText } from '@/entities/record'
import { Button, Notice } from '@/shared/ui'
import type { StartForm } from '../model/start-form'

/** Shows the note that was being typed when the signing could no longer be started. */
export function UnsentNoteNotice({ startForm }: { startForm: StartForm }): ReactNode {
  const { t } = useTranslation(['sign', 'record'])
  const note = useWatch({ control: startForm.control, name: 'note' })
  if (note.trim() === '') return null

  return (
    <Notice
      variant="warning"
      title={t('start.unsentNoteTitle')}
      description={t('start.unsentNoteDescription')}
    >
      <UnsentText text={note} />
      <Button
        label={t('record:discarded.dismiss')}
        variant="secondary"
        className="bg-card"
        onPress={() => startForm.reset()}
      />
    </Notice>
  )
}

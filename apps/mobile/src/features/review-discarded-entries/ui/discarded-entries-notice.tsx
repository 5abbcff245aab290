import { MAX_RECORD_ENTRY_COUNT } from '@kinpact/protocol'
import type { RoundDetails } from '@kinpact/sync'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { findTypedText, UnsentText } from '@/entities/record'
import { useClient } from '@/shared/services'
import { ActionError, Button, Notice } from '@/shared/ui'

/** Says why each of this member's discarded entries was not appended, and keeps its typed text. */
export function DiscardedEntriesNotice({ round }: { round: RoundDetails }): ReactNode {
  const { t } = useTranslation('record')
  const { discardedEntries } = round.record

  return discardedEntries.map(({ body, cause }, index) => {
    const text = findTypedText(body)
    return (
      <Notice
        key={index}
        variant="warning"
        title={t(`discarded.title.${body.kind}`)}
        description={t(`discarded.cause.${cause}`, { maximum: MAX_RECORD_ENTRY_COUNT })}
        testID="discarded-entry"
      >
        {text !== undefined && <UnsentText text={text} />}
        {text !== undefined && round.canAddCorrection && cause !== 'record_full' && (
          <Button
            label={t('discarded.reuse')}
            onPress={() => router.navigate(`/round/${round.id}/correction?discardedIndex=${index}`)}
          />
        )}
        {index === discardedEntries.length - 1 && <DismissButton roundId={round.id} />}
      </Notice>
    )
  })
}

function DismissButton({ roundId }: { roundId: string }): ReactNode {
  const { t } = useTranslation('record')
  const client = useClient()
  const dismissEntries = useMutation({ mutationFn: () => client.dismissDiscardedEntries(roundId) })
  return (
    <>
      <ActionError error={dismissEntries.error} />
      <Button
        label={t('discarded.dismiss')}
        variant="secondary"
        className="bg-card"
        onPress={dismissEntries.mutate}
        testID="dismiss-discarded-entries"
      />
    </>
  )
}

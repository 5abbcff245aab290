import { zodResolver } from '@hookform/resolvers/zod'
import type { Draft } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useSettings } from '@/entities/settings'
import { useClient } from '@/shared/services'
import {
  ActionError,
  Button,
  Card,
  Divider,
  ErrorText,
  FormDisplayNameField,
  InfoRow,
  Screen,
} from '@/shared/ui'
import { createPresetDeadline } from '../model/deadline'
import { createOpeningSchema } from '../model/opening-form'
import { useOpenRound } from '../model/use-open-round'
import { DeadlineField } from './deadline-field'

export function OpeningForm({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation('openRound')
  const client = useClient()
  const settings = useSettings().data
  const openRound = useOpenRound(draft.id)
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    resolver: zodResolver(createOpeningSchema(() => client.getServerTime())),
    defaultValues: {
      displayName: settings?.displayName ?? '',
      deadline: createPresetDeadline('threeDays', client.getServerTime()),
    },
  })

  return (
    <Screen
      testID="screen-open-round"
      title={t('title')}
      subtitle={draft.title}
      footer={
        <>
          {formState.isSubmitted && formState.errors.deadline && (
            <ErrorText message={t('deadline.changeFirst')} />
          )}
          <ActionError error={openRound.error} />
          <Button
            label={openRound.isPending ? t('sending') : t('submit')}
            isBusy={formState.isSubmitting || openRound.isPending || openRound.isSuccess}
            onPress={handleSubmit((values) => openRound.mutate(values))}
            testID="confirm-open-round"
          />
        </>
      }
    >
      <FormDisplayNameField control={control} name="displayName" />
      <DeadlineField control={control} />
      <OpeningEffects draft={draft} />
    </Screen>
  )
}

function OpeningEffects({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation(['openRound', 'decisionEditor'])
  return (
    <Card>
      <InfoRow
        icon="lock-closed-outline"
        title={t('freeze.title', { optionCount: draft.options.length })}
        description={t('freeze.description')}
      />
      <Divider />
      {draft.previousRoundId ? (
        <InfoRow
          icon="refresh"
          title={t('decisionEditor:rerun.title')}
          description={t('decisionEditor:rerun.description')}
        />
      ) : (
        <InfoRow
          icon="person-add-outline"
          title={t('invite.title')}
          description={t('invite.description')}
        />
      )}
    </Card>
  )
}

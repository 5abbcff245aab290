import { MIN_OPTION_COUNT } from '@kinpact/decision'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button, Columns, ErrorText } from '@/shared/ui'
import type { DecisionFormModel } from '../model/use-decision-form'

interface EditorFooterProps extends DecisionFormModel {
  draftId: string
  optionCount: number
}

export function EditorFooter({
  form,
  autosaveStore,
  draftId,
  optionCount,
}: EditorFooterProps): ReactNode {
  const { t } = useTranslation(['decisionEditor', 'openRound'])
  const [hasTriedToOpen, setHasTriedToOpen] = useState(false)
  const [hasTriedToNavigate, setHasTriedToNavigate] = useState(false)
  const saveFailure = useStore(autosaveStore, (state) => state.failure)
  const hasTooFewOptions = optionCount < MIN_OPTION_COUNT

  /** The next screen reads the stored draft, so it must not open while a change is unsaved. */
  async function saveAndNavigate(screenName: 'costs' | 'open'): Promise<void> {
    setHasTriedToNavigate(true)
    const isSaved = await autosaveStore.getState().saveDraft()
    if (isSaved) router.navigate(`/decision/${draftId}/${screenName}`)
  }

  async function handleCompareCosts(): Promise<void> {
    const isPeriodValid = await form.trigger('periodMonths', { shouldFocus: true })
    if (isPeriodValid) await saveAndNavigate('costs')
  }

  async function handleOpenRound(): Promise<void> {
    setHasTriedToOpen(true)
    const areFieldsValid = await form.trigger(['title', 'periodMonths'], { shouldFocus: true })
    if (areFieldsValid && !hasTooFewOptions) await saveAndNavigate('open')
  }

  return (
    <>
      {hasTriedToOpen && hasTooFewOptions && (
        <ErrorText message={t('openRound:tooFewOptions.title')} />
      )}
      {hasTriedToNavigate && saveFailure && <ErrorText message={t('saveFirst')} />}
      <Columns>
        <Button
          label={t('compareCosts')}
          variant="secondary"
          onPress={handleCompareCosts}
          testID="compare-costs"
        />
        <Button label={t('openRound:submit')} onPress={handleOpenRound} testID="open-round" />
      </Columns>
    </>
  )
}

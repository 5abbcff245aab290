import type { CareOption } from '@kinpact/decision'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { getErrorMessage } from '@/shared/lib/error-message'
import { Button, Columns, FormTextField, Notice, Screen, UnsavedChangesGuard } from '@/shared/ui'
import type { DecisionFormModel } from '../model/use-decision-form'
import { CurrencyField } from './currency-field'
import { DraftMenu } from './draft-menu'
import { EditorFooter } from './editor-footer'
import { OptionList } from './option-list'

interface DecisionFormProps extends DecisionFormModel {
  draftId: string
  currency: string
  options: CareOption[]
  isRerun: boolean
  isCopy: boolean
}

export const DecisionForm = memo(function DecisionForm({
  form,
  autosaveStore,
  draftId,
  currency,
  options,
  isRerun,
  isCopy,
}: DecisionFormProps): ReactNode {
  const { t } = useTranslation(['decisionEditor', 'common'])
  const saveFailure = useStore(autosaveStore, (state) => state.failure)
  const saveDraft = useStore(autosaveStore, (state) => state.saveDraft)

  return (
    <Screen
      testID="screen-decision-editor"
      title={t('title')}
      subtitle={saveFailure ? t('notSaved') : t('saved')}
      headerAction={<DraftMenu draftId={draftId} />}
      footer={
        <EditorFooter
          form={form}
          autosaveStore={autosaveStore}
          draftId={draftId}
          optionCount={options.length}
        />
      }
    >
      {isRerun && (
        <Notice icon="refresh" title={t('rerun.title')} description={t('rerun.description')} />
      )}
      {isCopy && (
        <Notice icon="copy-outline" title={t('copy.title')} description={t('copy.description')} />
      )}
      <FormTextField
        control={form.control}
        name="title"
        layout="wrapping"
        label={t('titleLabel')}
        onNext={() => form.setFocus('periodMonths')}
      />
      <Columns>
        <FormTextField
          control={form.control}
          name="periodMonths"
          label={t('period')}
          aria-label={t('periodSpokenLabel')}
          suffix={t('periodUnit')}
          inputMode="numeric"
          autoComplete="off"
          selectTextOnFocus
          className="py-3"
        />
        <CurrencyField draftId={draftId} currency={currency} options={options} />
      </Columns>
      {saveFailure && (
        <Notice
          variant="warning"
          title={t('saveFailureTitle')}
          description={getErrorMessage(saveFailure.error)}
        >
          <Button label={t('common:retry')} onPress={saveDraft} />
        </Notice>
      )}
      <OptionList draftId={draftId} currency={currency} options={options} />
      <UnsavedChangesGuard hasUnsavedChanges={saveFailure !== null} />
    </Screen>
  )
})

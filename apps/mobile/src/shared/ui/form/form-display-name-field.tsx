import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormTextField, type FormTextFieldProps } from './form-text-field'

export function FormDisplayNameField<Values extends FieldValues, Output>(
  fieldProps: Omit<FormTextFieldProps<Values, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation()
  return (
    <FormTextField
      label={t('displayName.label')}
      hint={t('displayName.hint')}
      layout="wrapping"
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      {...fieldProps}
    />
  )
}

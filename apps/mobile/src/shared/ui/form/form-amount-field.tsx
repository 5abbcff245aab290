import { formatAmount, getCurrencySymbol, parseAmount } from '@kinpact/money'
import type { ReactNode } from 'react'
import { useWatch, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDevicePreferences } from '@/shared/services'
import { FormTextField, type FormTextFieldProps } from './form-text-field'

interface FormAmountFieldProps<Values extends FieldValues, Output> extends FormTextFieldProps<
  Values,
  Output
> {
  currency: string
}

/** Keeps the text as typed, and shows the parsed amount below it. */
export function FormAmountField<Values extends FieldValues, Output>({
  currency,
  ...fieldProps
}: FormAmountFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation()
  const amountFormat = { locale: useDevicePreferences().locale, currency }
  const text: string = useWatch({ control: fieldProps.control, name: fieldProps.name })

  const parsed = parseAmount(text, amountFormat)
  const hint = parsed.ok
    ? t('parsedAmount', { amount: formatAmount(parsed.minorUnits, amountFormat) })
    : undefined

  return (
    <FormTextField
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      prefix={getCurrencySymbol(amountFormat)}
      hint={hint}
      {...fieldProps}
    />
  )
}

import type { CareOption } from '@kinpact/decision'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getErrorMessage } from '@/shared/lib/error-message'
import { useClient } from '@/shared/services'
import { PickerField } from '@/shared/ui'
import { rescaleOptions } from '../model/currency-change'
import { CurrencyPicker } from './currency-picker'

interface CurrencyFieldProps {
  draftId: string
  currency: string
  options: CareOption[]
}

export function CurrencyField({ draftId, currency, options }: CurrencyFieldProps): ReactNode {
  const { t } = useTranslation('decisionEditor', { keyPrefix: 'currency' })
  const client = useClient()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const [errorMessage, setErrorMessage] = useState<string>()

  function handleClose(): void {
    setIsPickerOpen(false)
    setErrorMessage(undefined)
  }

  async function handleSelect(nextCurrency: string): Promise<void> {
    const rescaled = rescaleOptions(options, currency, nextCurrency)
    if (!rescaled.ok) {
      const messageKey = rescaled.error === 'too_many_decimals' ? 'tooManyDecimals' : 'tooLarge'
      setErrorMessage(t(messageKey, { currency: nextCurrency, name: rescaled.optionName }))
      return
    }
    try {
      await client.updateDraft(draftId, { currency: nextCurrency, options: rescaled.options })
      handleClose()
    } catch (error) {
      setErrorMessage(getErrorMessage(error))
    }
  }

  return (
    <View>
      <PickerField
        label={t('label')}
        valueText={currency}
        onOpen={() => setIsPickerOpen(true)}
        testID="field-currency"
      />
      <CurrencyPicker
        isOpen={isPickerOpen}
        selectedCode={currency}
        hint={options.length > 0 ? t('notConverted') : undefined}
        errorMessage={errorMessage}
        onSelect={handleSelect}
        onClose={handleClose}
      />
    </View>
  )
}

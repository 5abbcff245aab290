import { MAX_DAYS_PER_MONTH } from '@kinpact/decision'
import type { ReactNode } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  Card,
  Columns,
  Divider,
  FormAmountField,
  FormTextField,
  Heading,
  Stepper,
  SwitchRow,
  Text,
} from '@/shared/ui'
import type { AmountFieldName, OptionFormControl } from '../model/option-form'

interface OptionFieldsProps {
  control: OptionFormControl
  currency: string
  onFocusField(name: AmountFieldName): void
}

export function OptionFields({ control, currency, onFocusField }: OptionFieldsProps): ReactNode {
  const { t } = useTranslation('optionEditor')

  function renderAmountField(name: AmountFieldName, nextName?: AmountFieldName): ReactNode {
    return (
      <FormAmountField
        control={control}
        name={name}
        label={t(name)}
        currency={currency}
        placeholder="0"
        onNext={nextName && (() => onFocusField(nextName))}
      />
    )
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        layout="wrapping"
        label={t('name')}
        onNext={() => onFocusField('upfront')}
      />
      <Card>
        <View>
          <Heading>{t('moneyHeading')}</Heading>
          <Text variant="secondary">{t('moneyHint')}</Text>
        </View>
        <Columns>
          {renderAmountField('upfront', 'monthly')}
          {renderAmountField('monthly', 'travelMonthly')}
        </Columns>
        <Columns>
          {renderAmountField('travelMonthly', 'foodStayMonthly')}
          {renderAmountField('foodStayMonthly', 'lostEarningsPerDay')}
        </Columns>
      </Card>
      <Card>
        <Heading>{t('timeHeading')}</Heading>
        <Controller
          control={control}
          name="presenceDays"
          render={({ field }) => (
            <Stepper
              label={t('presenceDays')}
              value={field.value}
              maximum={MAX_DAYS_PER_MONTH}
              onChange={field.onChange}
              testID="field-presenceDays"
            />
          )}
        />
        {renderAmountField('lostEarningsPerDay')}
        <Divider />
        <Controller
          control={control}
          name="roomNeeded"
          render={({ field }) => (
            <SwitchRow
              label={t('roomNeeded')}
              value={field.value}
              onChange={field.onChange}
              testID="field-roomNeeded"
            />
          )}
        />
      </Card>
    </>
  )
}

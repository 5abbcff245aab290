import { MAX_DAYS_PER_MONTH } from '@kinpact/decision'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import {
  Button,
  Card,
  Divider,
  FormAmountField,
  Heading,
  Pill,
  SplitRow,
  Stepper,
  SwitchRow,
} from '@/shared/ui'
import type { AnswerFormControl } from '../model/answer-form'

interface CapacityCardProps {
  control: AnswerFormControl
  currency: string
}

export function CapacityCard({ control, currency }: CapacityCardProps): ReactNode {
  const { t } = useTranslation('declare')
  return (
    <Card>
      <SplitRow>
        <Heading>{t('capacityHeading')}</Heading>
        <Pill label={t('private')} icon="lock-closed" />
      </SplitRow>
      <FormAmountField control={control} name="moneyText" label={t('money')} currency={currency} />
      <Controller
        control={control}
        name="days"
        render={({ field }) => (
          <Stepper
            label={t('days')}
            value={field.value}
            maximum={MAX_DAYS_PER_MONTH}
            onChange={field.onChange}
            testID="field-days"
          />
        )}
      />
      <Divider />
      <Controller
        control={control}
        name="room"
        render={({ field }) => (
          <SwitchRow
            label={t('room')}
            value={field.value}
            onChange={field.onChange}
            testID="field-room"
          />
        )}
      />
      <Divider />
      <Button
        label={t('privacyLink')}
        variant="link"
        icon="shield-checkmark-outline"
        onPress={() => router.navigate('/privacy')}
        className="-mt-1 -mb-2"
      />
    </Card>
  )
}

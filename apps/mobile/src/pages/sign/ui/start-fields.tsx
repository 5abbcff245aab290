import type { RoundDetails } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, ChoiceGroup, FormTextField, Heading, Text } from '@/shared/ui'
import type { StartForm } from '../model/start-form'
import { AgreementCard } from './agreement-card'
import { ReviewDateField } from './review-date-field'

interface StartFieldsProps {
  round: RoundDetails
  control: StartForm['control']
}

export function StartFields({ round, control }: StartFieldsProps): ReactNode {
  const { t } = useTranslation('sign')
  const { field: optionField } = useController({ control, name: 'chosenOptionId' })
  if (!round.outcome) return null

  const { result } = round.outcome
  const chosenOptionId = result.winnerId ?? optionField.value
  const tiedOptions = round.snapshot.options.filter(({ id }) => result.tiedOptionIds?.includes(id))

  return (
    <>
      {tiedOptions.length > 0 && (
        <Card>
          <View className="gap-0.5">
            <Heading>{t('start.tieHeading')}</Heading>
            <Text variant="secondary">{t('start.tieHint')}</Text>
          </View>
          <ChoiceGroup
            label={t('start.tieHeading')}
            choices={tiedOptions.map(({ id, name }) => ({ value: id, label: name }))}
            selectedValue={optionField.value}
            onSelect={optionField.onChange}
            columnCount={1}
            testID="field-chosenOptionId"
          />
        </Card>
      )}
      {chosenOptionId !== '' && <AgreementCard round={round} terms={{ chosenOptionId, result }} />}
      <FormTextField
        control={control}
        name="note"
        layout="paragraph"
        label={t('start.note')}
        hint={t('start.noteHint')}
      />
      <ReviewDateField control={control} />
    </>
  )
}

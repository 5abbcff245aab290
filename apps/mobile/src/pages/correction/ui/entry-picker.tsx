import type { RoundDetails } from '@kinpact/sync'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { getEntryTitle } from '@/entities/record'
import { Button, ChoiceGroup, PickerField, Sheet } from '@/shared/ui'

interface EntryPickerProps {
  round: RoundDetails
  selectedSeq: number
  onSelect(seq: number): void
}

export function EntryPicker({ round, selectedSeq, onSelect }: EntryPickerProps): ReactNode {
  const { t } = useTranslation(['record', 'common'])
  const [isOpen, setIsOpen] = useState(false)
  const choices = round.record.entries.map((verifiedEntry) => {
    const { seq } = verifiedEntry.entry
    const entry = getEntryTitle(verifiedEntry, round.snapshot)
    return { value: String(seq), label: t('entry.numbered', { seq, entry }) }
  })
  const selectedChoice = choices[selectedSeq - 1]
  if (!selectedChoice) return null

  function handleSelect(value: string): void {
    setIsOpen(false)
    onSelect(Number(value))
  }

  return (
    <>
      <PickerField
        label={t('correction.target')}
        valueText={selectedChoice.label}
        onOpen={() => setIsOpen(true)}
        testID="field-correctsSeq"
      />
      <Sheet isOpen={isOpen} title={t('correction.target')} onClose={() => setIsOpen(false)}>
        <ChoiceGroup
          label={t('correction.target')}
          choices={choices}
          selectedValue={selectedChoice.value}
          onSelect={handleSelect}
          columnCount={1}
          testID="entry-choice"
        />
        <Button label={t('common:cancel')} variant="secondary" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  )
}

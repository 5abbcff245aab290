import type { RoundDetails } from '@kinpact/sync'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Pressable, View } from 'react-native'
import { getEntryTitle } from '@/entities/record'
import { Button, ChoiceGroup, Icon, Sheet, Text } from '@/shared/ui'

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

  function handleOpen(): void {
    Keyboard.dismiss()
    setIsOpen(true)
  }

  function handleSelect(value: string): void {
    setIsOpen(false)
    onSelect(Number(value))
  }

  return (
    <View className="gap-1.5">
      <Text variant="label">{t('correction.target')}</Text>
      <Pressable
        role="button"
        onPress={handleOpen}
        testID="field-correctsSeq"
        className="min-h-12 flex-row items-center gap-2 rounded-control border border-input bg-card p-3.5 active:bg-muted"
      >
        <Text className="flex-1">{selectedChoice.label}</Text>
        <Icon name="chevron-down" size={18} />
      </Pressable>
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
    </View>
  )
}

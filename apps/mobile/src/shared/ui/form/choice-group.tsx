import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { useIsStackedLayout } from '@/shared/lib/use-is-stacked-layout'
import { Icon } from '../icon'
import { Text } from '../text'

const COLUMN_CLASS_NAMES = { 1: 'w-full', 2: 'w-1/2', 3: 'w-1/3' }

interface ChoiceGroupProps<Value extends string> {
  /** Spoken by screen readers. */
  label: string
  choices: readonly { value: Value; label: string }[]
  selectedValue: Value | undefined
  onSelect(value: Value): void
  /** Large text always gets one column. */
  columnCount: keyof typeof COLUMN_CLASS_NAMES
  /** Each choice gets the suffix `-<value>`. */
  testID: string
}

export function ChoiceGroup<Value extends string>({
  label,
  choices,
  selectedValue,
  onSelect,
  columnCount,
  testID,
}: ChoiceGroupProps<Value>): ReactNode {
  const columnClassName = COLUMN_CLASS_NAMES[useIsStackedLayout() ? 1 : columnCount]
  return (
    <View role="radiogroup" aria-label={label} testID={testID} className="-m-1 flex-row flex-wrap">
      {choices.map((choice) => (
        <View key={choice.value} className={cn('p-1', columnClassName)}>
          <Choice
            label={choice.label}
            isSelected={choice.value === selectedValue}
            onPress={() => onSelect(choice.value)}
            testID={`${testID}-${choice.value}`}
          />
        </View>
      ))}
    </View>
  )
}

interface ChoiceProps {
  label: string
  isSelected: boolean
  onPress(): void
  testID: string
}

function Choice({ label, isSelected, onPress, testID }: ChoiceProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      testID={testID}
      className={cn(
        'min-h-11.5 grow flex-row items-center justify-center gap-0.5 rounded-control px-0.5 py-2 active:opacity-70',
        isSelected ? 'border-2 border-primary bg-accent' : 'border border-input bg-card',
      )}
    >
      {isSelected && <Icon name="checkmark" size={15} tone="accent" />}
      <Text
        weight={isSelected ? 'semibold' : 'regular'}
        tone={isSelected ? 'accent' : 'default'}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  )
}

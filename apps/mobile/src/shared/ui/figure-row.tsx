import type { ReactNode } from 'react'
import { View } from 'react-native'
import { AmountText } from './amount-text'
import { SplitRow } from './rows'
import { Text } from './text'

interface FigureRowProps {
  label: string
  value: string
}

/** A label and its figure, which screen readers speak together. */
export function FigureRow({ label, value }: FigureRowProps): ReactNode {
  return (
    <View accessible>
      <SplitRow className="gap-y-0">
        <Text>{label}</Text>
        <AmountText weight="semibold">{value}</AmountText>
      </SplitRow>
    </View>
  )
}

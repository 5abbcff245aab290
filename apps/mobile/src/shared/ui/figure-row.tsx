import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useIsStackedLayout } from '@/shared/lib/use-is-stacked-layout'
import { AmountText } from './amount-text'
import { SplitRow } from './rows'
import { Text } from './text'

interface FigureRowProps {
  label: string
  value: string
  note?: string
}

/** A label and its figure, which screen readers speak together. */
export function FigureRow({ label, value, note }: FigureRowProps): ReactNode {
  const Row = useIsStackedLayout() ? View : SplitRow
  return (
    <View accessible>
      <Row className="gap-y-0">
        <Text>{label}</Text>
        <AmountText weight="semibold">{value}</AmountText>
      </Row>
      {note !== undefined && <AmountText variant="secondary">{note}</AmountText>}
    </View>
  )
}

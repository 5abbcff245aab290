import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { AmountText, Card, Icon, Legend, SplitRow, Text } from '@/shared/ui'
import { formatSpokenSummary, listChartComponents, type OptionFigures } from '../model/cost-figures'
import { BAR_HEIGHT, BarsCanvas, type Bar } from './bars-canvas'
import { COMPONENT_COLORS } from './component-colors'
import { OptionLinesSheet } from './option-lines-sheet'

const ROW_GAP = 12

type HeightByOptionId = Partial<Record<string, number>>

interface CostChartProps {
  optionFigures: OptionFigures[]
  periodMonths: number
}

export function CostChart({ optionFigures, periodMonths }: CostChartProps): ReactNode {
  const { t } = useTranslation('costs')
  const [rowHeights, setRowHeights] = useState<HeightByOptionId>({})
  // A closed sheet keeps its figures, so that it fades out with its content.
  const [sheet, setSheet] = useState<{ figures: OptionFigures; isOpen: boolean }>()
  const legendItems = listChartComponents(optionFigures).map((component) => ({
    label: t(`components.${component}`),
    colorClassName: COMPONENT_COLORS[component].className,
  }))

  return (
    <Card>
      <View style={{ gap: ROW_GAP }}>
        <BarsCanvas bars={positionBars(optionFigures, rowHeights)} />
        {optionFigures.map((figures) => (
          <ChartRow
            key={figures.option.id}
            figures={figures}
            onPress={() => setSheet({ figures, isOpen: true })}
            onHeightChange={(height) =>
              setRowHeights((heights) => ({ ...heights, [figures.option.id]: height }))
            }
          />
        ))}
      </View>
      {legendItems.length > 0 && <Legend items={legendItems} />}
      <Text variant="secondary">{t('chartHint')}</Text>
      {sheet && (
        <OptionLinesSheet
          {...sheet}
          periodMonths={periodMonths}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </Card>
  )
}

interface ChartRowProps {
  figures: OptionFigures
  onPress(): void
  onHeightChange(height: number): void
}

/** A label above an empty slot, through which the row's bar shows. */
function ChartRow({ figures, onPress, onHeightChange }: ChartRowProps): ReactNode {
  const { option, costs, lines } = figures
  return (
    <Pressable
      role="button"
      aria-label={formatSpokenSummary(option, [costs.totalCost, ...lines])}
      onPress={onPress}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      testID={`cost-bar-${option.position}`}
      className="gap-1 active:opacity-50"
    >
      <SplitRow className="gap-y-0">
        <View className="max-w-full flex-row items-center gap-0.5">
          <Text variant="label" weight="semibold" className="min-w-0 shrink">
            {option.name}
          </Text>
          <Icon name="chevron-forward" size={15} tone="muted" />
        </View>
        <AmountText variant="secondary">{costs.totalCost.value}</AmountText>
      </SplitRow>
      <View
        className={cn(lines.length === 0 && 'rounded-md border border-dashed border-input')}
        style={{ height: BAR_HEIGHT }}
      />
    </Pressable>
  )
}

/** Puts each bar at the bottom of its row. Rows that are not measured yet get none. */
function positionBars(optionFigures: OptionFigures[], rowHeights: HeightByOptionId): Bar[] {
  const bars: Bar[] = []
  let rowTop = 0
  for (const { option, lines } of optionFigures) {
    const rowHeight = rowHeights[option.id]
    if (rowHeight === undefined) break
    bars.push({ optionId: option.id, y: rowTop + rowHeight - BAR_HEIGHT, lines })
    rowTop += rowHeight + ROW_GAP
  }
  return bars
}

import { Fragment, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { estimateTextWidth, useCardContentWidth } from '@/shared/lib/text-width'
import { useIsStackedLayout } from '@/shared/lib/use-is-stacked-layout'
import { Card, Divider, FigureRow, Heading, Text, useFontStyle } from '@/shared/ui'
import { COST_COLUMNS, formatSpokenSummary, type OptionFigures } from '../model/cost-figures'

const CELL_CLASS_NAMES = {
  firstMonthCost: 'flex-1 text-left',
  laterMonthCost: 'flex-1 text-center',
  totalCost: 'flex-1 text-right',
}

/** Has three columns if every amount fits in one, and a labelled line per amount otherwise. */
export function CostTable({ optionFigures }: { optionFigures: OptionFigures[] }): ReactNode {
  const { fontSize } = useFontStyle('body')
  const columnWidth = useCardContentWidth() / COST_COLUMNS.length
  const hasColumns =
    !useIsStackedLayout() &&
    optionFigures.every(
      ({ costs }) => estimateTextWidth(costs.totalCost.value, fontSize) <= columnWidth,
    )

  return (
    <Card>
      {hasColumns && <HeaderRow />}
      {optionFigures.map((figures, index) => (
        <Fragment key={figures.option.id}>
          {(hasColumns || index > 0) && <Divider />}
          <View testID={`cost-row-${figures.option.position}`}>
            {hasColumns ? <ColumnRow {...figures} /> : <StackedRow {...figures} />}
          </View>
        </Fragment>
      ))}
    </Card>
  )
}

function HeaderRow(): ReactNode {
  const { t } = useTranslation('costs')
  return (
    <View aria-hidden className="flex-row">
      {COST_COLUMNS.map((column) => (
        <Text key={column} variant="secondary" className={CELL_CLASS_NAMES[column]}>
          {t(`columns.${column}`)}
        </Text>
      ))}
    </View>
  )
}

function ColumnRow({ option, costs }: OptionFigures): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={formatSpokenSummary(option, Object.values(costs))}
      className="gap-0.5"
    >
      <Text weight="semibold">{option.name}</Text>
      <View className="flex-row">
        {COST_COLUMNS.map((column) => (
          <Text
            key={column}
            isTabular
            weight={column === 'totalCost' ? 'semibold' : 'regular'}
            className={CELL_CLASS_NAMES[column]}
          >
            {costs[column].value}
          </Text>
        ))}
      </View>
    </View>
  )
}

function StackedRow({ option, costs }: OptionFigures): ReactNode {
  return (
    <View className="gap-1.5">
      <Heading>{option.name}</Heading>
      {COST_COLUMNS.map((column) => (
        <FigureRow key={column} {...costs[column]} />
      ))}
    </View>
  )
}

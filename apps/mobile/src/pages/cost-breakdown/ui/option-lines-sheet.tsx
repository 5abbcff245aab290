import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, Divider, FigureRow, Sheet, Swatch, Text, useFontStyle } from '@/shared/ui'
import type { CostLine, OptionFigures } from '../model/cost-figures'
import { COMPONENT_COLORS } from './component-colors'

interface OptionLinesSheetProps {
  isOpen: boolean
  figures: OptionFigures
  periodMonths: number
  onClose(): void
}

export function OptionLinesSheet({
  isOpen,
  figures: { option, costs, lines, requirements },
  periodMonths,
  onClose,
}: OptionLinesSheetProps): ReactNode {
  const { t } = useTranslation(['costs', 'common'])
  return (
    <Sheet isOpen={isOpen} title={option.name} onClose={onClose} testID="option-lines">
      <Text tone="muted" className="-mt-2.5">
        {t('period', { count: periodMonths })}
      </Text>
      {lines.map((line) => (
        <LineRow key={line.component} line={line} />
      ))}
      <Divider />
      <FigureRow {...costs.totalCost} />
      <View className="gap-2 rounded-control bg-muted p-3">
        {requirements.map((requirement) => (
          <FigureRow key={requirement.label} {...requirement} />
        ))}
      </View>
      <Button label={t('common:done')} onPress={onClose} />
    </Sheet>
  )
}

function LineRow({ line }: { line: CostLine }): ReactNode {
  const { lineHeight } = useFontStyle('body')
  return (
    <View className="flex-row gap-2">
      <View className="justify-center" style={{ height: lineHeight }}>
        <Swatch colorClassName={COMPONENT_COLORS[line.component].className} />
      </View>
      <View className="flex-1">
        <FigureRow label={line.label} value={line.value} note={line.rate} />
      </View>
    </View>
  )
}

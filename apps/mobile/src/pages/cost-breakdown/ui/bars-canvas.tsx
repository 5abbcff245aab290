import { COST_COMPONENTS } from '@kinpact/decision'
import { Canvas, Group, Rect } from '@shopify/react-native-skia'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useCSSVariable } from 'uniwind'
import { useCardContentWidth } from '@/shared/lib/text-width'
import { calculateBarLayout } from '../model/bar-layout'
import type { CostLine } from '../model/cost-figures'
import { COMPONENT_COLORS } from './component-colors'

export const BAR_HEIGHT = 22
const BAR_RADIUS = 6
const COLOR_VARIABLES = COST_COMPONENTS.map((component) => COMPONENT_COLORS[component].variable)

export interface Bar {
  optionId: string
  y: number
  lines: CostLine[]
}

/** Fills its parent and draws every bar, because each canvas costs a native surface. */
export function BarsCanvas({ bars }: { bars: Bar[] }): ReactNode {
  const chartWidth = useCardContentWidth()
  const colors = useCSSVariable(COLOR_VARIABLES)

  return (
    <View aria-hidden className="absolute inset-0" testID="cost-chart">
      <Canvas style={{ flex: 1 }}>
        {bars.map(({ optionId, y, lines }) => {
          const layout = calculateBarLayout(lines, chartWidth)
          const rect = { x: 0, y, width: layout.width, height: BAR_HEIGHT }
          return (
            <Group key={optionId} clip={{ rect, rx: BAR_RADIUS, ry: BAR_RADIUS }}>
              {layout.segments.map(({ component, x, width }) => (
                <Rect
                  key={component}
                  rect={{ ...rect, x, width }}
                  color={String(colors[COST_COMPONENTS.indexOf(component)])}
                />
              ))}
            </Group>
          )
        })}
      </Canvas>
    </View>
  )
}

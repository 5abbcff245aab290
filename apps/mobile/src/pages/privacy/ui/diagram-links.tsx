import { Canvas, Path } from '@shopify/react-native-skia'
import type { ReactNode } from 'react'
import { useCSSVariable } from 'uniwind'
import { useCardContentWidth } from '@/shared/lib/text-width'

const COLUMN_COUNT = 3
const STROKE_WIDTH = 5
/** The distance between neighbouring links where they meet a node. */
const LINK_SPACING = 10

export interface DiagramLink {
  fromColumn: number
  toColumn: number
  colorVariable: string
}

interface DiagramLinksProps {
  links: DiagramLink[]
  height: number
}

/** Draws curves from the row of nodes above it to the row below it. */
export function DiagramLinks({ links, height }: DiagramLinksProps): ReactNode {
  const columnWidth = useCardContentWidth() / COLUMN_COUNT
  const colors = useCSSVariable(links.map(({ colorVariable }) => colorVariable))

  function getEndpointX(column: number, otherColumn: number): number {
    return (column + 0.5) * columnWidth + (otherColumn - 1) * LINK_SPACING
  }

  return (
    <Canvas style={{ height }}>
      {links.map(({ fromColumn, toColumn }, index) => {
        const startX = getEndpointX(fromColumn, toColumn)
        const endX = getEndpointX(toColumn, fromColumn)
        return (
          <Path
            key={`${fromColumn}-${toColumn}`}
            path={`M ${startX} 0 C ${startX} ${height * 0.6} ${endX} ${height * 0.4} ${endX} ${height}`}
            style="stroke"
            strokeWidth={STROKE_WIDTH}
            color={String(colors[index])}
          />
        )
      })}
    </Canvas>
  )
}

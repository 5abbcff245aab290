import type { CostComponent } from '@kinpact/decision'
import type { CostLine } from './cost-figures'

const SEGMENT_GAP = 1.5
const MIN_SEGMENT_WIDTH = 1

interface BarSegment {
  component: CostComponent
  x: number
  width: number
}

interface BarLayout {
  width: number
  segments: BarSegment[]
}

/** Gaps are cut out of the segments, so a bar's length depends only on its total. */
export function calculateBarLayout(lines: CostLine[], chartWidth: number): BarLayout {
  const segments: BarSegment[] = []
  let barWidth = 0
  for (const [index, { component, barFraction }] of lines.entries()) {
    const fullWidth = barFraction * chartWidth
    const gap = index === lines.length - 1 ? 0 : SEGMENT_GAP
    segments.push({ component, x: barWidth, width: Math.max(MIN_SEGMENT_WIDTH, fullWidth - gap) })
    barWidth += fullWidth
  }
  return { width: barWidth, segments }
}

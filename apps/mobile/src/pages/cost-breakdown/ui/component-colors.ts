import type { CostComponent } from '@kinpact/decision'

/** Views take `className`. Skia has no classes, so it reads the same token through `variable`. */
export const COMPONENT_COLORS: Record<CostComponent, { className: string; variable: string }> = {
  monthly: { className: 'bg-chart-monthly', variable: '--color-chart-monthly' },
  travel: { className: 'bg-chart-travel', variable: '--color-chart-travel' },
  foodStay: { className: 'bg-chart-food-stay', variable: '--color-chart-food-stay' },
  lostEarnings: { className: 'bg-chart-lost-earnings', variable: '--color-chart-lost-earnings' },
  upfront: { className: 'bg-chart-upfront', variable: '--color-chart-upfront' },
}

import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useIsStackedLayout } from '@/shared/lib/use-is-stacked-layout'
import { Icon, type IconName } from '@/shared/ui'

/** Three overlapping circles around `icon`. It shrinks to leave space for large text. */
export function CirclesIllustration({ icon }: { icon: IconName }): ReactNode {
  const scale = useIsStackedLayout() ? 0.55 : 1
  const outerSize = { width: 120 * scale, height: 120 * scale }

  return (
    <View aria-hidden className="items-center" style={{ width: 200 * scale, height: 180 * scale }}>
      <View
        className="absolute top-0 rounded-full bg-illustration-teal opacity-85"
        style={outerSize}
      />
      <View
        className="absolute bottom-0 left-0 rounded-full bg-illustration-orange opacity-80"
        style={outerSize}
      />
      <View
        className="absolute right-0 bottom-0 rounded-full bg-illustration-indigo opacity-80"
        style={outerSize}
      />
      <View
        className="items-center justify-center rounded-full bg-primary"
        style={{ width: 76 * scale, height: 76 * scale, marginTop: 60 * scale }}
      >
        <Icon name={icon} size={40 * scale} tone="onPrimary" />
      </View>
    </View>
  )
}

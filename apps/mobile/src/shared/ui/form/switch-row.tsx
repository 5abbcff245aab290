import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { cn } from '@/shared/lib/cn'
import { Text } from '../text'

const THUMB_TRAVEL = 20

interface SwitchRowProps {
  label: string
  value: boolean
  onChange(value: boolean): void
  testID?: string
}

/** The whole row is the switch, so that the label is part of the touch target. */
export function SwitchRow({ label, value, onChange, testID }: SwitchRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }))

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      testID={testID}
      className="min-h-target flex-row items-center gap-3 active:opacity-70"
    >
      <Text className="flex-1">{label}</Text>
      <View
        className={cn('w-12.5 items-start rounded-full p-0.75', value ? 'bg-primary' : 'bg-input')}
      >
        <Animated.View style={thumbStyle}>
          <View className="size-6 rounded-full bg-card" />
        </Animated.View>
      </View>
    </Pressable>
  )
}

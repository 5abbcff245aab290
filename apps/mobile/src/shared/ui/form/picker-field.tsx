import type { ReactNode } from 'react'
import { Keyboard, Pressable, View } from 'react-native'
import { Icon, type IconName } from '../icon'
import { Text } from '../text'

interface PickerFieldProps {
  label: string
  valueText: string
  icon?: IconName
  /** One `IconButton`, shown beside the field. */
  action?: ReactNode
  onOpen(): void
  testID: string
}

/** A field whose value is chosen in a picker. It dismisses the keyboard before `onOpen`. */
export function PickerField({
  label,
  valueText,
  icon = 'chevron-down',
  action,
  onOpen,
  testID,
}: PickerFieldProps): ReactNode {
  function handlePress(): void {
    Keyboard.dismiss()
    onOpen()
  }

  return (
    <View className="gap-1.5">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View className="flex-row items-center gap-2.5">
        <Pressable
          role="button"
          aria-label={`${label}: ${valueText}`}
          onPress={handlePress}
          testID={testID}
          className="flex-1 flex-row items-center gap-2 rounded-control border border-input bg-card px-3.5 py-3.25 active:bg-muted"
        >
          <Text className="flex-1">{valueText}</Text>
          <Icon name={icon} size={18} />
        </Pressable>
        {action}
      </View>
    </View>
  )
}

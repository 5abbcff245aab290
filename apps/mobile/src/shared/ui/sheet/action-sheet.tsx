import { useRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, Pressable } from 'react-native'
import { Button } from '../button'
import type { IconName } from '../icon'
import { InfoRow } from '../info-row'
import { Sheet } from './sheet'

export interface SheetAction {
  label: string
  description?: string
  icon: IconName
  isDestructive?: boolean
  onPress(): void
  testID: string
}

interface ActionSheetProps {
  isOpen: boolean
  title: string
  actions: SheetAction[]
  onClose(): void
}

/** Closes before it runs the chosen action, since iOS cannot present over a closing modal. */
export function ActionSheet({ isOpen, title, actions, onClose }: ActionSheetProps): ReactNode {
  const { t } = useTranslation()
  const chosenActionRef = useRef<SheetAction>(null)

  function handleChoose(action: SheetAction): void {
    onClose()
    if (Platform.OS === 'android') action.onPress()
    else chosenActionRef.current = action
  }

  function handleDismiss(): void {
    chosenActionRef.current?.onPress()
    chosenActionRef.current = null
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      onDismiss={handleDismiss}
      testID="action-sheet"
    >
      {actions.map((action) => (
        <ActionRow key={action.testID} {...action} onPress={() => handleChoose(action)} />
      ))}
      <Button label={t('cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  )
}

function ActionRow({
  label,
  description,
  icon,
  isDestructive,
  onPress,
  testID,
}: SheetAction): ReactNode {
  const tone = isDestructive ? 'destructive' : undefined
  return (
    <Pressable
      role="button"
      onPress={onPress}
      testID={testID}
      className="rounded-control border border-border p-4 active:bg-muted"
    >
      <InfoRow
        icon={icon}
        title={label}
        description={description}
        iconTone={tone}
        textTone={tone}
      />
    </Pressable>
  )
}

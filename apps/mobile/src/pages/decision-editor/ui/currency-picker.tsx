import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Heading, IconButton, Overlay, SplitRow } from '@/shared/ui'
import { CurrencyList, type CurrencyListProps } from './currency-list'

interface CurrencyPickerProps extends CurrencyListProps {
  isOpen: boolean
  onClose(): void
}

/** Fills the screen, because a bottom sheet has no space for both the keyboard and the results. */
export function CurrencyPicker({ isOpen, onClose, ...listProps }: CurrencyPickerProps): ReactNode {
  const { t } = useTranslation(['decisionEditor', 'common'])
  const insets = useSafeAreaInsets()

  return (
    <Overlay isOpen={isOpen} title={t('currency.label')} animationType="slide" onClose={onClose}>
      <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
        <SplitRow className="px-gutter py-2">
          <Heading variant="headline">{t('currency.label')}</Heading>
          <IconButton icon="close" label={t('common:close')} onPress={onClose} />
        </SplitRow>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <CurrencyList {...listProps} />
        </KeyboardAvoidingView>
      </View>
    </Overlay>
  )
}

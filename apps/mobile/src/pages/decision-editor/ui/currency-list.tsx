import type { Currency } from '@kinpact/money'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { cn } from '@/shared/lib/cn'
import { Icon, Text, TextField } from '@/shared/ui'
import { searchCurrencies } from '../model/currency-search'

export interface CurrencyListProps {
  selectedCode: string
  hint: string | undefined
  errorMessage: string | undefined
  onSelect(code: string): void
}

export function CurrencyList({
  selectedCode,
  hint,
  errorMessage,
  onSelect,
}: CurrencyListProps): ReactNode {
  const { t } = useTranslation('decisionEditor', { keyPrefix: 'currency' })
  const insets = useSafeAreaInsets()
  const listRef = useRef<FlatList<Currency>>(null)
  const [query, setQuery] = useState('')

  // The error is in the header, which may be scrolled out of view.
  useEffect(() => {
    if (errorMessage) listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [errorMessage])

  return (
    <FlatList
      ref={listRef}
      data={searchCurrencies(query, selectedCode)}
      keyExtractor={({ code }) => code}
      renderItem={({ item }) => (
        <CurrencyRow
          currency={item}
          isSelected={item.code === selectedCode}
          onPress={() => onSelect(item.code)}
        />
      )}
      ListHeaderComponent={
        <View className="px-gutter pb-3">
          <TextField
            label={t('search')}
            placeholder={t('searchPlaceholder')}
            hint={hint}
            errorMessage={errorMessage}
            value={query}
            onChangeText={setQuery}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            testID="currency-search"
          />
        </View>
      }
      ListEmptyComponent={
        <Text role="status" className="px-gutter">
          {t('noMatch')}
        </Text>
      }
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      keyboardShouldPersistTaps="handled"
    />
  )
}

interface CurrencyRowProps {
  currency: Currency
  isSelected: boolean
  onPress(): void
}

function CurrencyRow({ currency, isSelected, onPress }: CurrencyRowProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      testID={`currency-${currency.code}`}
      className={cn(
        'flex-row items-center gap-3 border-t border-border px-gutter py-2 active:bg-muted',
        isSelected && 'bg-accent',
      )}
    >
      <View className="flex-1">
        <Text weight="semibold">{currency.code}</Text>
        <Text variant="secondary" tone={isSelected ? 'accent' : 'muted'}>
          {currency.name}
        </Text>
      </View>
      {isSelected && <Icon name="checkmark" tone="accent" />}
    </Pressable>
  )
}

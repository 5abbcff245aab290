import type { RoundDetails } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { findTypedText } from '@/entities/record'
import { cn } from '@/shared/lib/cn'
import { Divider, Text } from '@/shared/ui'
import type { RecordItem } from '../model/record-items'
import { EntryHeader } from './entry-header'
import { FlagCause } from './flag-cause'
import { StoredEntry } from './stored-entry'

interface ItemProps {
  round: RoundDetails
  item: RecordItem
}

/** One segment of the card that all items form together. */
export function RecordItemRow({
  isFirst,
  isLast,
  ...itemProps
}: ItemProps & { isFirst: boolean; isLast: boolean }): ReactNode {
  return (
    <View
      className={cn(
        'mx-gutter border-r border-l border-border bg-card px-4',
        isFirst && 'rounded-t-card border-t pt-1',
        isLast && 'rounded-b-card border-b pb-1',
      )}
    >
      {!isFirst && <Divider />}
      <ItemContent {...itemProps} />
    </View>
  )
}

function ItemContent({ round, item }: ItemProps): ReactNode {
  const { t } = useTranslation(['record', 'common'])
  switch (item.type) {
    case 'stored':
      return <StoredEntry round={round} verifiedEntry={item.verifiedEntry} flag={item.flag} />
    case 'rejected':
      return (
        <>
          <EntryHeader status="flagged" title={t('entry.rejected', { seq: item.flag.seq })} />
          <FlagCause flag={item.flag} record={round.record} />
        </>
      )
    case 'queued': {
      const text = findTypedText(item.body)
      return (
        <>
          <EntryHeader
            status="queued"
            title={t(`queued.${item.body.kind}`)}
            caption={t('common:notYetSent')}
          />
          {text !== undefined && <Text className="pb-3">{text}</Text>}
        </>
      )
    }
  }
}

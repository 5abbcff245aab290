import type { DecisionList } from '@kinpact/sync'
import { router, useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDecisionList } from '@/entities/decision'
import { SyncNotice } from '@/entities/round'
import { useClient } from '@/shared/services'
import {
  FailureState,
  IconButton,
  ListScreen,
  LoadingState,
  Notice,
  type ListScreenProps,
} from '@/shared/ui'
import { useTabBarLayout } from '@/widgets/tab-bar'

interface HomeListProps<Item> extends Pick<
  ListScreenProps<Item>,
  'testID' | 'title' | 'renderItem' | 'getItemType'
> {
  selectItems(decisions: DecisionList): Item[]
  emptyState: ReactNode
}

/** The frame of both tabs: header, notices, and the loading, failure and empty states. */
export function HomeList<Item extends { id: string }>({
  selectItems,
  emptyState,
  ...listProps
}: HomeListProps<Item>): ReactNode {
  const { t } = useTranslation('home')
  const client = useClient()
  // Home stays mounted under Decision Editor, which saves on each keystroke.
  const query = useDecisionList({ isSubscribed: useIsFocused() })
  const tabBarLayout = useTabBarLayout()

  return (
    <ListScreen
      headerAction={
        <IconButton
          icon="settings-outline"
          label={t('settings')}
          onPress={() => router.navigate('/settings')}
          testID="open-settings"
        />
      }
      notices={query.isSuccess && <Notices unreadableCount={query.data.unreadableIds.length} />}
      items={query.isSuccess ? selectItems(query.data) : undefined}
      keyExtractor={(item) => item.id}
      fallback={
        <>
          {query.isPending && <LoadingState />}
          {query.isError && (
            <FailureState error={query.error} onRetry={() => void query.refetch()} />
          )}
          {query.isSuccess && query.data.unreadableIds.length === 0 && emptyState}
        </>
      }
      bottomInset={tabBarLayout.height}
      onRefresh={() => client.syncAllRounds()}
      {...listProps}
    />
  )
}

function Notices({ unreadableCount }: { unreadableCount: number }): ReactNode {
  const { t } = useTranslation('home')
  return (
    <>
      <SyncNotice />
      {unreadableCount > 0 && (
        <Notice
          variant="warning"
          title={t('unreadable.title', { count: unreadableCount })}
          description={t('unreadable.description')}
          testID="unreadable-notice"
        />
      )}
    </>
  )
}

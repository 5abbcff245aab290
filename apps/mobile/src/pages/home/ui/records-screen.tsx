import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { MessagePanel } from '@/shared/ui'
import { listRecordItems } from '../model/record-items'
import { CirclesIllustration } from './circles-illustration'
import { HomeList } from './home-list'
import { RecordCard } from './record-card'

export function RecordsScreen(): ReactNode {
  const { t } = useTranslation('home')
  return (
    <HomeList
      testID="screen-records"
      title={t('tabs.records')}
      selectItems={listRecordItems}
      renderItem={(round) => <RecordCard round={round} />}
      emptyState={
        <MessagePanel
          illustration={<CirclesIllustration icon="document-text-outline" />}
          title={t('noRecords.title')}
          description={t('noRecords.description')}
        />
      }
    />
  )
}

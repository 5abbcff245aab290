import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Heading } from '@/shared/ui'
import { listDecisionItems, type DecisionItem } from '../model/decision-items'
import { DecisionsEmptyState } from './decisions-empty-state'
import { DraftCard } from './draft-card'
import { HomeList } from './home-list'
import { RoundCard } from './round-card'

export function DecisionsScreen(): ReactNode {
  const { t } = useTranslation('home')

  function renderItem(item: DecisionItem): ReactNode {
    if (item.type === 'round') return <RoundCard round={item.round} />
    if (item.type === 'draft') return <DraftCard draft={item.draft} />
    return (
      <Heading variant="secondary" weight="semibold" className="-mb-1 pt-1">
        {t(`sections.${item.id}`)}
      </Heading>
    )
  }

  return (
    <HomeList
      testID="screen-decisions"
      title={t('tabs.decisions')}
      selectItems={listDecisionItems}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      emptyState={<DecisionsEmptyState />}
    />
  )
}

import type { DecisionList, Draft, RoundSummary } from '@kinpact/sync'
import { isBlankDraft } from '@/entities/draft'
import { getRoundStatus } from './round-status'

const SECTIONS = ['needsYou', 'inProgress', 'finished'] as const
type Section = (typeof SECTIONS)[number]

type CardItem =
  | { type: 'round'; id: string; round: RoundSummary }
  | { type: 'draft'; id: string; draft: Draft }

export type DecisionItem = CardItem | { type: 'heading'; id: Section }

/** Returns each non-empty section as its heading, followed by its rounds and then its drafts. */
export function listDecisionItems({ rounds, drafts }: DecisionList): DecisionItem[] {
  const cardItems = [
    ...rounds.map((round): CardItem => ({ type: 'round', id: round.id, round })),
    ...drafts
      .filter((draft) => !isBlankDraft(draft))
      .map((draft): CardItem => ({ type: 'draft', id: draft.id, draft })),
  ]

  return SECTIONS.flatMap((section): DecisionItem[] => {
    const sectionItems = cardItems.filter((item) => getSection(item) === section)
    return sectionItems.length > 0 ? [{ type: 'heading', id: section }, ...sectionItems] : []
  })
}

function getSection(item: CardItem): Section {
  if (item.type === 'draft') return 'inProgress'
  if (item.round.nextAction) return 'needsYou'
  const status = getRoundStatus(item.round)
  return status === 'sealed' || status === 'replaced' ? 'finished' : 'inProgress'
}

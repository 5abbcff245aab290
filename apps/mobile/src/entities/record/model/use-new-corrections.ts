import type { RoundDetails } from '@kinpact/sync'
import { useState } from 'react'
import { listCorrections, type Correction } from './corrections'

/** Returns other members' corrections that arrived after the caller mounted, and may be unread. */
export function useNewCorrections(round: RoundDetails): Correction[] {
  const [initialEntryCount] = useState(round.record.entries.length)
  const ownKey = round.members.find((member) => member.isSelf)?.publicKey
  return listCorrections(round, initialEntryCount).filter(({ authorKey }) => authorKey !== ownKey)
}

import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, type ButtonProps } from '@/shared/ui'

const LINKS = {
  answer: { segment: 'declare', testID: 'give-answers' },
  seeAnswers: { segment: 'declare', testID: 'see-answers' },
  viewOptions: { segment: 'costs', testID: 'view-options' },
  seeResult: { segment: 'result', testID: 'see-result' },
  seeRecord: { segment: 'record', testID: 'see-record' },
}

interface RoundLinkProps {
  roundId: string
  name: keyof typeof LINKS
  variant?: ButtonProps['variant']
}

/** A button that opens another screen of the round. */
export function RoundLink({ roundId, name, variant }: RoundLinkProps): ReactNode {
  const { t } = useTranslation('roundStatus')
  const { segment, testID } = LINKS[name]
  return (
    <Button
      label={t(name)}
      variant={variant}
      onPress={() => router.navigate(`/round/${roundId}/${segment}`)}
      testID={testID}
    />
  )
}

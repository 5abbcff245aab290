import { formatJoinCode } from '@kinpact/protocol'
import type { RoundDetails } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, Divider, SplitRow, Text } from '@/shared/ui'
import { isRoundWritable } from '../model/round-status'

/** Invitation shows the join code only while the round is open, and a reinstall needs it later. */
export function CodesCard({ round }: { round: RoundDetails }): ReactNode {
  return (
    <Card>
      <CodeRow name="safetyCode" code={formatSafetyCode(round.safetyCode)} />
      {round.state !== 'open' && isRoundWritable(round) && (
        <>
          <Divider />
          <CodeRow name="joinCode" code={formatJoinCode(round.joinCode)} />
        </>
      )}
    </Card>
  )
}

function CodeRow({ name, code }: { name: 'safetyCode' | 'joinCode'; code: string }): ReactNode {
  const { t } = useTranslation('roundStatus')
  return (
    <View className="gap-1">
      <SplitRow>
        <Text weight="semibold">{t(`${name}.title`)}</Text>
        <Text selectable weight="medium" isTabular testID={name}>
          {code}
        </Text>
      </SplitRow>
      <Text variant="secondary">{t(`${name}.description`)}</Text>
    </View>
  )
}

/** Returns groups of four characters, to be read aloud: "3FA9 1C07 BE52". */
function formatSafetyCode(safetyCode: string): string {
  return safetyCode.toUpperCase().replace(/.{4}(?=.)/g, '$& ')
}

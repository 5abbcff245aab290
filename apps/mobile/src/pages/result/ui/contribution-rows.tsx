import {
  calculateOwnContribution,
  type Capacity,
  type CareOption,
  type OwnContribution,
  type Totals,
} from '@kinpact/decision'
import type { RoundDetails } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormatAmount } from '@/shared/lib/use-format-amount'
import { AmountText, Divider, FigureRow, Text } from '@/shared/ui'
import { findOwnRoomStatus, groupPayments } from '../model/own-part'

interface ContributionRowsProps {
  round: RoundDetails
  option: CareOption
  capacity: Capacity
  totals: Totals
}

export function ContributionRows({
  round,
  option,
  capacity,
  totals,
}: ContributionRowsProps): ReactNode {
  const { t } = useTranslation('result')
  const { periodMonths, currency } = round.snapshot
  const contribution = calculateOwnContribution({ capacity, totals, option, periodMonths })
  const roomStatus = option.roomNeeded ? findOwnRoomStatus(round, capacity) : undefined

  return (
    <View className="gap-2.5" testID={`own-part-${option.position}`}>
      <PaymentRows contribution={contribution} currency={currency} />
      <Divider />
      <PresenceRows contribution={contribution} periodMonths={periodMonths} />
      {roomStatus && (
        <>
          <Divider />
          <FigureRow label={t('ownPart.room')} value={t(`ownPart.roomStatus.${roomStatus}`)} />
        </>
      )}
    </View>
  )
}

interface PaymentRowsProps {
  contribution: OwnContribution
  currency: string
}

function PaymentRows({ contribution, currency }: PaymentRowsProps): ReactNode {
  const { t } = useTranslation('result')
  const formatAmount = useFormatAmount(currency)
  const { monthlyPayments, monthlyShare, upfrontShare } = contribution
  const isUpfrontSpread = monthlyPayments[0] !== monthlyShare + upfrontShare

  return (
    <>
      {groupPayments(monthlyPayments).map(({ firstMonth, lastMonth, payment }) => (
        <FigureRow
          key={firstMonth}
          label={
            firstMonth === lastMonth
              ? t('ownPart.singleMonth', { firstMonth })
              : t('ownPart.monthRange', { firstMonth, lastMonth })
          }
          value={formatAmount(payment)}
        />
      ))}
      <AmountText variant="secondary">
        {upfrontShare === 0
          ? t('ownPart.noUpfront', { monthly: formatAmount(monthlyShare) })
          : t(isUpfrontSpread ? 'ownPart.upfrontSpread' : 'ownPart.upfrontAtOnce', {
              monthly: formatAmount(monthlyShare),
              upfront: formatAmount(upfrontShare),
            })}
      </AmountText>
    </>
  )
}

interface PresenceRowsProps {
  contribution: OwnContribution
  periodMonths: number
}

function PresenceRows({ contribution, periodMonths }: PresenceRowsProps): ReactNode {
  const { t } = useTranslation('result')
  const { daysPerMonth, extraDayCount } = contribution
  return (
    <>
      <FigureRow
        label={t('ownPart.presence')}
        value={t('ownPart.daysPerMonth', { count: daysPerMonth })}
      />
      {extraDayCount > 0 && (
        <Text variant="secondary">
          {extraDayCount === periodMonths
            ? t('ownPart.extraDayEveryMonth')
            : t('ownPart.extraDays', { extraDayCount, periodMonths })}
        </Text>
      )}
    </>
  )
}

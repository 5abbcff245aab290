import { GRADES, type Grade } from '@kinpact/decision'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { i18n } from '@/shared/i18n'
import { cn } from '@/shared/lib/cn'
import { estimateTextWidth, useCardContentWidth } from '@/shared/lib/text-width'
import { Icon, Legend, Text, useFontStyle } from '@/shared/ui'
import { formatGrade } from './grade-labels'

const LABEL_MARGIN = 8

const GRADE_CLASS_NAMES: Record<Grade, { background: string; text: string }> = {
  Excellent: { background: 'bg-grade-excellent', text: 'text-grade-excellent-foreground' },
  VeryGood: { background: 'bg-grade-very-good', text: 'text-grade-very-good-foreground' },
  Good: { background: 'bg-grade-good', text: 'text-grade-good-foreground' },
  Fair: { background: 'bg-grade-fair', text: 'text-grade-fair-foreground' },
  Poor: { background: 'bg-grade-poor', text: 'text-grade-poor-foreground' },
  Reject: { background: 'bg-grade-reject', text: 'text-grade-reject-foreground' },
}

interface GradeSegment {
  grade: Grade
  count: number
  inlineLabel: string
  legendLabel: string
}

interface GradeBarProps {
  grades: Grade[]
  median: Grade
}

/** Labels its segments in place if every label fits, and in a legend otherwise. */
export function GradeBar({ grades, median }: GradeBarProps): ReactNode {
  const { t } = useTranslation('result')
  const { fontSize } = useFontStyle('caption')
  const widthPerGrade = useCardContentWidth() / grades.length
  const segments = listSegments(grades)
  const hasInlineLabels = segments.every(
    ({ inlineLabel, count }) =>
      estimateTextWidth(inlineLabel, fontSize) + LABEL_MARGIN <= count * widthPerGrade,
  )
  const counts = segments.map(({ legendLabel }) => legendLabel).join(', ')

  return (
    <View
      accessible
      role="img"
      aria-label={t('options.spokenGrades', { counts })}
      className="gap-2"
    >
      <View className="flex-row items-end gap-0.5">
        {segments.map(({ grade, count, inlineLabel }, index) => (
          <View key={grade} style={{ flex: count }}>
            {grade === median && <MedianMarker />}
            <View
              className={cn(
                'min-h-7 items-center justify-center',
                GRADE_CLASS_NAMES[grade].background,
                index === 0 && 'rounded-l-lg',
                index === segments.length - 1 && 'rounded-r-lg',
              )}
            >
              {hasInlineLabels && (
                <Text variant="caption" className={GRADE_CLASS_NAMES[grade].text}>
                  {inlineLabel}
                </Text>
              )}
            </View>
          </View>
        ))}
      </View>
      {!hasInlineLabels && (
        <Legend
          items={segments.map(({ grade, legendLabel }) => ({
            label: legendLabel,
            colorClassName: GRADE_CLASS_NAMES[grade].background,
          }))}
        />
      )}
    </View>
  )
}

/** Has its own width, because a segment can be narrower than the icon. */
function MedianMarker(): ReactNode {
  return (
    <View className="-mt-1 -mb-1 w-7 items-center self-center">
      <Icon name="caret-down" size={18} />
    </View>
  )
}

function listSegments(grades: Grade[]): GradeSegment[] {
  return GRADES.filter((grade) => grades.includes(grade)).map((grade) => {
    const count = grades.filter((value) => value === grade).length
    const values = { count, grade: formatGrade(grade) }
    return {
      grade,
      count,
      inlineLabel: i18n.t('result:options.gradeCount', values),
      legendLabel: i18n.t('result:options.gradeTally', values),
    }
  })
}

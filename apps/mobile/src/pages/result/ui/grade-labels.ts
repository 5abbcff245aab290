import type { Grade } from '@kinpact/decision'
import { i18n } from '@/shared/i18n'

export function formatGrade(grade: Grade): string {
  return i18n.t(`round:grades.${grade}`)
}

export function formatMedian(median: Grade): string {
  return i18n.t('result:median', { grade: formatGrade(median) })
}

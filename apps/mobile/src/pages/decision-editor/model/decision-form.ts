import { MAX_PERIOD_MONTHS, MIN_PERIOD_MONTHS } from '@kinpact/decision'
import { parseWholeNumber } from '@kinpact/money'
import type { DraftFields } from '@kinpact/sync'
import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod'
import { isValidPeriod } from '@/entities/draft'
import { i18n } from '@/shared/i18n'
import { createTextSchema } from '@/shared/lib/field-schemas'

export interface DecisionFormValues {
  title: string
  periodMonths: string
}

export type DecisionFormMethods = UseFormReturn<DecisionFormValues>
type TypedDraftFields = Pick<DraftFields, 'title' | 'periodMonths'>

export function createDecisionSchema(): z.ZodType<DecisionFormValues, DecisionFormValues> {
  const periodMessage = i18n.t('decisionEditor:periodInvalid', {
    minimum: MIN_PERIOD_MONTHS,
    maximum: MAX_PERIOD_MONTHS,
  })
  return z.object({
    title: createTextSchema('title', i18n.t('decisionEditor:titleRequired')),
    periodMonths: z.string().refine((text) => isValidPeriod(parseWholeNumber(text)), periodMessage),
  })
}

export function convertToFormValues({ title, periodMonths }: TypedDraftFields): DecisionFormValues {
  return { title, periodMonths: String(periodMonths ?? '') }
}

/** Invalid values are stored too, so that leaving the editor loses nothing. */
export function convertToDraftFields({
  title,
  periodMonths,
}: DecisionFormValues): TypedDraftFields {
  return { title, periodMonths: parseWholeNumber(periodMonths) }
}

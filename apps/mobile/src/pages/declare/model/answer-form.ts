import { GRADES, type CareOption } from '@kinpact/decision'
import type { AmountContext } from '@kinpact/money'
import type { AnswerDraft, Answers } from '@kinpact/sync'
import type { Control } from 'react-hook-form'
import { z } from 'zod'
import { i18n } from '@/shared/i18n'
import { createAmountSchema } from '@/shared/lib/field-schemas'

export type AnswerFormControl = Control<AnswerDraft, unknown, Answers>

export const EMPTY_ANSWER_DRAFT: AnswerDraft = {
  moneyText: '',
  days: 0,
  room: false,
  gradeByOptionId: {},
}

export function createAnswerSchema(
  options: CareOption[],
  context: AmountContext,
): z.ZodType<Answers, AnswerDraft> {
  const grade = z.enum(GRADES, i18n.t('declare:gradeRequired'))
  return z
    .object({
      moneyText: createAmountSchema(context, { isOptional: false }),
      days: z.number(),
      room: z.boolean(),
      gradeByOptionId: z.object(Object.fromEntries(options.map(({ id }) => [id, grade]))),
    })
    .transform(({ moneyText: money, days, room, gradeByOptionId }) => ({
      capacity: { money, days, room },
      gradeByOptionId,
    }))
}

import type { CareOption, OptionCostInputs } from '@kinpact/decision'
import { formatAmountInput, type AmountContext } from '@kinpact/money'
import type { OptionInput } from '@kinpact/sync'
import type { Control } from 'react-hook-form'
import { z } from 'zod'
import { i18n } from '@/shared/i18n'
import { createAmountSchema, createTextSchema } from '@/shared/lib/field-schemas'

export type AmountFieldName = Exclude<keyof OptionCostInputs, 'presenceDays'>

type CostValues = Record<AmountFieldName, string> & { presenceDays: number }
export type OptionFormValues = CostValues & { name: string; roomNeeded: boolean }
export type OptionFormControl = Control<OptionFormValues, unknown, OptionInput>

/** The fields that the live cost needs, so that it shows before the option has a name. */
export function createCostSchema(context: AmountContext): z.ZodType<OptionCostInputs, CostValues> {
  const amount = createAmountSchema(context, { isOptional: true })
  return z.object({
    upfront: amount,
    monthly: amount,
    travelMonthly: amount,
    foodStayMonthly: amount,
    presenceDays: z.number(),
    lostEarningsPerDay: amount,
  })
}

export function createOptionSchema(
  context: AmountContext,
): z.ZodType<OptionInput, OptionFormValues> {
  const name = createTextSchema('optionName', i18n.t('optionEditor:nameRequired'))
  return z.object({ name, roomNeeded: z.boolean() }).and(createCostSchema(context))
}

export function convertToFormValues(
  option: CareOption | undefined,
  context: AmountContext,
): OptionFormValues {
  const formatField = (minorUnits = 0): string =>
    minorUnits === 0 ? '' : formatAmountInput(minorUnits, context)

  return {
    name: option?.name ?? '',
    upfront: formatField(option?.upfront),
    monthly: formatField(option?.monthly),
    travelMonthly: formatField(option?.travelMonthly),
    foodStayMonthly: formatField(option?.foodStayMonthly),
    presenceDays: option?.presenceDays ?? 0,
    lostEarningsPerDay: formatField(option?.lostEarningsPerDay),
    roomNeeded: option?.roomNeeded ?? false,
  }
}

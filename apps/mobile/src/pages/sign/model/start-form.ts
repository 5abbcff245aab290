import { zodResolver } from '@hookform/resolvers/zod'
import type { RoundDetails } from '@kinpact/sync'
import { formatISO } from 'date-fns/formatISO'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { z } from 'zod'
import { i18n } from '@/shared/i18n'
import { createTextSchema } from '@/shared/lib/field-schemas'
import { useClient } from '@/shared/services'

/** An empty string is an absent value. `chosenOptionId` is selected only for an exact tie. */
export interface StartFormValues {
  chosenOptionId: string
  note: string
  reviewDate: string
}

export type StartForm = UseFormReturn<StartFormValues, unknown, StartFormValues>

export function useStartForm(round: RoundDetails): StartForm {
  const client = useClient()
  return useForm({
    mode: 'onChange',
    resolver: zodResolver(
      createStartSchema(round.outcome?.result.winnerId, client.getServerTime()),
    ),
    defaultValues: { chosenOptionId: '', note: '', reviewDate: '' },
  })
}

/** Returns the day of `date` in the phone's time zone, such as `2027-07-15`. */
export function convertToCalendarDate(date: Date | number): string {
  return formatISO(date, { representation: 'date' })
}

function createStartSchema(
  winnerId: string | undefined,
  now: number,
): z.ZodType<StartFormValues, StartFormValues> {
  const today = convertToCalendarDate(now)
  return z.object({
    chosenOptionId: z
      .string()
      .transform((selectedId) => winnerId ?? selectedId)
      .refine((optionId) => optionId !== '', i18n.t('sign:start.optionRequired')),
    note: createTextSchema('note'),
    reviewDate: z
      .string()
      .refine((date) => date === '' || date > today, i18n.t('sign:start.dateNotInFuture')),
  })
}

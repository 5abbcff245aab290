import type { CareOption } from '@kinpact/decision'

/** Stored as typed, so `title` and `periodMonths` may be out of range until the round opens. */
export interface DraftFields {
  title: string
  /** Null while the field holds no integer. */
  periodMonths: number | null
  currency: string
  options: CareOption[]
}

export interface Draft extends DraftFields {
  id: string
  createdAt: string
  /** Set by "Run again": opening this draft replaces that round. */
  previousRoundId?: string
}

/** An option to add (no `id`) or to replace. */
export type OptionInput = Omit<CareOption, 'id' | 'position'> & { id?: string }

export const sign = {} as const

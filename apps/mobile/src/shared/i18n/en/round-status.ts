export const roundStatus = {} as const

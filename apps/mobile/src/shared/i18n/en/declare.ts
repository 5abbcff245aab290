export const declare = {} as const

export const openRound = {} as const

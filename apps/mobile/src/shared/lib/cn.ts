import { clsx, type ClassValue } from 'clsx'
import { extendTailwindMerge } from 'tailwind-merge'

const mergeClassNames = extendTailwindMerge({
  extend: { theme: { spacing: ['gutter', 'target'], radius: ['control', 'card'] } },
})

export function cn(...classValues: ClassValue[]): string {
  return mergeClassNames(clsx(classValues))
}

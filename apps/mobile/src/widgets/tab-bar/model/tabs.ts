export const TABS = [
  { name: 'decisions', href: '/', icon: 'people-outline', selectedIcon: 'people' },
  {
    name: 'records',
    href: '/records',
    icon: 'document-text-outline',
    selectedIcon: 'document-text',
  },
] as const

export type Tab = (typeof TABS)[number]

import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { JoinForm } from './join-form'

export function JoinScreen(): ReactNode {
  const { code = '' } = useLocalSearchParams<{ code?: string }>()
  return <JoinForm key={code} linkedCode={code} />
}

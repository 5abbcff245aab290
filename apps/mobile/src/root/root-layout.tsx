import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState, type ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { i18n } from '@/shared/i18n'
import { createQueryClient, invalidateQueriesOnChange } from '@/shared/lib/query-client'
import { useClient } from '@/shared/services'
import { RootStack } from './root-stack'
import { SplashGate } from './splash-gate'

export function RootLayout(): ReactNode {
  const client = useClient()
  const [queryClient] = useState(createQueryClient)
  useEffect(() => invalidateQueriesOnChange(client, queryClient), [client, queryClient])

  return (
    <KeyboardProvider>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <SplashGate>
            <RootStack />
          </SplashGate>
        </QueryClientProvider>
      </I18nextProvider>
    </KeyboardProvider>
  )
}

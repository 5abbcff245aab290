import '../../../../apps/mobile/global.css'
import './control-panel.css'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { ConditionControls } from './condition-controls'
import { PHONE_FRAME_NAME } from './phone'
import { RoundControls } from './round-controls'

const queryClient = new QueryClient()

export function ControlPanel(): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <main className="control-panel">
        <iframe name={PHONE_FRAME_NAME} title="Phone" src={location.pathname} />
        <aside>
          <h1>Kinpact preview</h1>
          <RoundControls />
          <ConditionControls />
        </aside>
      </main>
    </QueryClientProvider>
  )
}

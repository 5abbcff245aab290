import '../../global.css'
import { ExpoRoot } from 'expo-router'
import type { ComponentType, ReactNode } from 'react'
import { ServicesProvider, type AppServices } from '@/shared/services'

/** Returns the root component, which runs on the `services` of the calling entry point. */
export function createApp(services: AppServices): ComponentType {
  return function KinpactApp(): ReactNode {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={require.context('../app')} />
      </ServicesProvider>
    )
  }
}

import '@expo/metro-runtime'
// The polyfills must load before noble and i18next.
import '@/platform/polyfills'
import { registerRootComponent } from 'expo'
import { registerBackgroundSync } from '@/platform/background-sync'
import { createPhoneServices } from '@/platform/create-phone-services'
import { createApp } from '@/root/create-app'

const services = createPhoneServices()

void registerBackgroundSync(services)
registerRootComponent(createApp(services))

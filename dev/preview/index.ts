import '@expo/metro-runtime'
import './src/preview.css'
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web'
import { registerRootComponent } from 'expo'
import type { ComponentType } from 'react'

/** A narrower window, such as the panel's own phone frame, gets the app alone. */
const MIN_PANEL_WINDOW_WIDTH = 760

async function loadRootComponent(): Promise<ComponentType> {
  if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
    return (await import('./src/panel/control-panel')).ControlPanel
  }

  // Skia's modules bind to CanvasKit when they are imported, so it must load before the app.
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` })
  return (await import('./src/preview-app')).PreviewApp
}

void loadRootComponent().then(registerRootComponent)

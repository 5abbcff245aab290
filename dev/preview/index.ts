import '@expo/metro-runtime'
import './src/preview.css'
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web'
import { registerRootComponent } from 'expo'

async function startApp(): Promise<void> {
  // Skia's modules bind to CanvasKit when they are imported, so it must load before the app.
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` })
  const { PreviewApp } = await import('./src/preview-app')
  registerRootComponent(PreviewApp)
}

void startApp()

import { createApp } from '@/root/create-app'
import { createPreviewServices } from './services/create-preview-services'

export const PreviewApp = createApp(createPreviewServices())

export { OptionEditorScreen as default } from '@/pages/option-editor'

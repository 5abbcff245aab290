export { OptionEditorScreen } from './ui/option-editor-screen'

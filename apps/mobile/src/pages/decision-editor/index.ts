export { DecisionEditorScreen } from './ui/decision-editor-screen'

export { DecisionEditorScreen as default } from '@/pages/decision-editor'

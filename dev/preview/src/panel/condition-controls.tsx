import type { ReactNode } from 'react'
import { PREVIEW_CONFIG_KEY, updatePreviewConfig } from '../preview-config'
import { ActionButton } from './action-button'
import { openOnPhone } from './phone'
import { FAULT_PRESETS, resetServerClock, setServerFaults } from './server-controls'

const FONT_SCALES = [1, 1.5, 2]

export function ConditionControls(): ReactNode {
  return (
    <section>
      <h2>Server</h2>
      {Object.entries(FAULT_PRESETS).map(([label, faults]) => (
        <ActionButton key={label} label={label} action={() => setServerFaults(faults)} />
      ))}
      <h2>Phone</h2>
      {FONT_SCALES.map((fontScale) => (
        <ActionButton
          key={fontScale}
          label={`${fontScale * 100}% text`}
          action={async () => updatePreviewConfig({ fontScale })}
        />
      ))}
      <ActionButton label="Erase" action={erasePreview} />
    </section>
  )
}

async function erasePreview(): Promise<void> {
  await resetServerClock()
  for (const key of Object.keys(localStorage)) {
    if (key !== PREVIEW_CONFIG_KEY) localStorage.removeItem(key)
  }
  openOnPhone('/')
}

import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'

interface ActionButtonProps {
  label: string
  /** The button is disabled without one. */
  action: (() => Promise<void>) | undefined
  /** The actions of buttons with the same scope run one after another. */
  scope?: { id: string }
}

export function ActionButton({ label, action, scope }: ActionButtonProps): ReactNode {
  const { mutate, isPending, error } = useMutation({ mutationFn: action, scope })
  return (
    <>
      <button type="button" disabled={!action || isPending} onClick={() => mutate()}>
        {label}
      </button>
      {error && <p role="alert">{error.message}</p>}
    </>
  )
}

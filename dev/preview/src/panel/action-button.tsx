import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'

interface ActionButtonProps {
  label: string
  /** The button is disabled without one. */
  action: (() => Promise<void>) | undefined
}

export function ActionButton({ label, action }: ActionButtonProps): ReactNode {
  const { mutate, isPending, error } = useMutation({ mutationFn: action })
  return (
    <>
      <button type="button" disabled={!action || isPending} onClick={() => mutate()}>
        {label}
      </button>
      {error && <p role="alert">{error.message}</p>}
    </>
  )
}

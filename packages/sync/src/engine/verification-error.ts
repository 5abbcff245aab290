import type { VerificationFailure } from '../contract/round'

/** Ends a pull, which then stores `failure` on the round. */
export class VerificationError extends Error {
  override readonly name = 'VerificationError'
  readonly failure: VerificationFailure

  constructor(failure: VerificationFailure) {
    super(`Data from the server failed verification: ${failure}.`)
    this.failure = failure
  }
}

export type ClientErrorCode =
  /** A network failure, a timeout, or a response that did not come from the API. */
  | 'offline'
  | 'server_unavailable'
  | 'rate_limited'
  | 'code_not_found'
  | 'round_closed'
  | 'duplicate_display_name'
  | 'member_limit_reached'
  | 'deadline_out_of_range'
  /** The round document's signature or `optionsSnapshotHash` does not verify. */
  | 'invalid_round'
  /** The round that the draft reruns is sealed, already replaced, or not this member's to replace. */
  | 'rerun_refused'
  /** The device key that joined this round is gone. */
  | 'key_lost'
  | 'secure_storage_unavailable'
  | 'storage_failed'
  | 'unreadable_decision'
  /** The round's current state does not allow the action. */
  | 'action_unavailable'
  | 'invalid_input'

/** Every expected failure of a `KinpactClient` method. `message` is for developers. */
export class ClientError extends Error {
  override readonly name = 'ClientError'
  readonly code: ClientErrorCode

  constructor(code: ClientErrorCode, message: string, options?: ErrorOptions) {
    super(message, options)
    this.code = code
  }
}

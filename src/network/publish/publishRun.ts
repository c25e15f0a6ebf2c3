/** The `error` of a failed job. */
export type PublishFailure =
  /** `/info` got no answer, or an answer from another TV. */
  | 'unreachable'
  | 'protocolMismatch'
  | 'timeout'
  | 'connectionFailed'
  /** The TV answered with an HTTP error status. */
  | 'rejected'
  /** The reply was a redirect, malformed, too large, or confirmed another version. */
  | 'invalidReply'
  /** An image file on the phone is missing or does not match its hash. */
  | 'imageMissing'
  | 'nothingToShow'
  /** The payload failed the protocol's schema on the phone. */
  | 'invalidPayload'
  | 'stopped'
  | 'networkLost';

/** `fraction` is the share of the whole job that is complete, from 0 to 1. */
export type PublishProgress =
  | { step: 'connecting' | 'menu'; fraction: number }
  | { step: 'image'; fraction: number; imageIndex: number; imageCount: number };

export type PublishState =
  | { status: 'queued' }
  | { status: 'sending'; progress: PublishProgress }
  | { status: 'done' }
  /** `mayHaveApplied` is set if the TV received the menu and no valid answer came back. */
  | { status: 'failed'; reason: PublishFailure; mayHaveApplied: boolean };

export type PublishOutcome = Extract<PublishState, { status: 'done' | 'failed' }>;

/** The live state of a `PublishJob`. */
export interface PublishRun {
  jobId: string;
  menuId: string;
  state: PublishState;
}

export function isRunActive({ state }: PublishRun): boolean {
  return state.status === 'queued' || state.status === 'sending';
}

export function createFailure(
  reason: PublishFailure,
  mayHaveApplied = false,
): Extract<PublishState, { status: 'failed' }> {
  return { status: 'failed', reason, mayHaveApplied };
}

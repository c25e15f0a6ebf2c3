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

export interface FailedOutcome {
  status: 'failed';
  reason: PublishFailure;
  /** Set if the menu was sent and no valid answer came back. */
  isPossiblyApplied: boolean;
  /** The image that caused `imageMissing`. */
  imageId?: string;
}

export type PublishOutcome = { status: 'done' } | FailedOutcome;

export type PublishState =
  { status: 'queued' } | { status: 'sending'; progress: PublishProgress } | PublishOutcome;

/** The live state of a `PublishJob`. */
export interface PublishRun {
  jobId: string;
  menuId: string;
  state: PublishState;
}

export function isRunActive({ state }: PublishRun): boolean {
  return state.status === 'queued' || state.status === 'sending';
}

export function createFailure(reason: PublishFailure, isPossiblyApplied = false): FailedOutcome {
  return { status: 'failed', reason, isPossiblyApplied };
}

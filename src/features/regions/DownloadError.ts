import type {PackEntry} from '@/models/PackManifest';

export type DownloadFailure =
  | {reason: 'insufficient_space'; freeBytes: number; requiredBytes: number}
  | {reason: 'http_status'; statusCode: number}
  | {reason: 'version_changed'; publishedPack: PackEntry}
  | {
      reason:
        | 'unreachable'
        | 'timeout'
        | 'range_ignored'
        | 'unexpected_response'
        | 'corrupt_data'
        | 'invalid_manifest'
        | 'storage';
    };

export class DownloadError extends Error {
  readonly failure: DownloadFailure;

  constructor(failure: DownloadFailure, message: string) {
    super(message);
    // The diagnostics log records the name of an error and not its message.
    this.name = `DownloadError(${failure.reason})`;
    this.failure = failure;
  }
}

/** Network failures are always a `DownloadError`, so any other error comes from a store. */
export function getDownloadFailure(error: unknown): DownloadFailure {
  return error instanceof DownloadError ? error.failure : {reason: 'storage'};
}

/** Retrying these without the user would repeat a transfer that cannot succeed. */
export function isPermanentFailure({reason}: DownloadFailure): boolean {
  return ['range_ignored', 'corrupt_data', 'version_changed'].includes(reason);
}

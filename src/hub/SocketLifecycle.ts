import { classifySocketError } from './errorClassification';
import { HubError, type HubErrorCode } from './HubError';

/**
 * Settles a socket's operations on timeout, abort and close. It does not wait for the socket's
 * `close` event, which can take minutes when the peer no longer responds.
 */
export class SocketLifecycle {
  private readonly closeController = new AbortController();
  private closeCode: HubErrorCode = 'cancelled';
  /** Aborts when the socket must close. */
  readonly closeSignal = this.closeController.signal;

  constructor(callerSignal?: AbortSignal) {
    const handleAbort = (): void => this.close('cancelled');
    callerSignal?.addEventListener('abort', handleAbort);
    this.closeSignal.addEventListener('abort', () =>
      callerSignal?.removeEventListener('abort', handleAbort),
    );
    if (callerSignal?.aborted) handleAbort();
  }

  /** Rejects pending and later operations with `code`. Only the first call has an effect. */
  close(code: HubErrorCode): void {
    if (this.closeSignal.aborted) return;
    this.closeCode = code;
    this.closeController.abort();
  }

  /** Rejects only with `HubError`. Exceeding `timeoutMs` closes the socket. */
  runOperation<Result>(operation: () => Promise<Result>, timeoutMs: number): Promise<Result> {
    if (this.closeSignal.aborted) return Promise.reject(new HubError(this.closeCode));

    const timerId = setTimeout(() => this.close('unreachable'), timeoutMs);
    let handleClose: () => void;
    return new Promise<Result>((resolve, reject) => {
      handleClose = () => reject(new HubError(this.closeCode));
      this.closeSignal.addEventListener('abort', handleClose);
      operation().then(resolve, (error) => reject(new HubError(classifySocketError(error))));
    }).finally(() => {
      clearTimeout(timerId);
      this.closeSignal.removeEventListener('abort', handleClose);
    });
  }
}

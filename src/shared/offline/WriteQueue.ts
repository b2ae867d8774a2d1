import { getErrorCode, getErrorMessage, isConnectionError, isRefusal } from '../api';
import type { KeyValueStorage } from '../services';

const STORAGE_KEY = 'writeQueue';

export interface QueuedWrite<Payload = unknown> {
  kind: string;
  claimId: string;
  /** What the write changes. A later write of the same kind and target replaces this one. */
  targetId: string;
  /** Must survive a JSON round trip. */
  payload: Payload;
  /** The server's message, if it refused the write. The write then waits to be replaced or discarded. */
  refusalMessage?: string;
}

/** Stores writes on the phone and sends them in order, so that none is lost without a connection. */
export class WriteQueue {
  private writes: QueuedWrite[] = [];
  private readonly listeners = new Set<() => void>();
  private isClosed = false;
  private activeFlush: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly sendWrite: (write: QueuedWrite) => Promise<void>,
    private readonly releaseWrite?: (write: QueuedWrite) => Promise<void>,
  ) {}

  readonly listWrites = () => this.writes;

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Restores the stored writes. */
  async open(): Promise<void> {
    this.isClosed = false;
    this.writes = JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? '[]');
    this.listeners.forEach(listener => listener());
  }

  /** Stores `write`, then tries to send it. */
  async submitWrite(write: QueuedWrite): Promise<'sent' | 'queued' | 'refused'> {
    await this.setWrites([...this.writes.filter(other => !hasSameTarget(other, write)), write]);
    await Promise.allSettled([this.flushWrites(write.claimId)]);
    const remainingWrite = this.writes.find(other => hasSameTarget(other, write));
    if (!remainingWrite) {
      return 'sent';
    }
    return remainingWrite.refusalMessage ? 'refused' : 'queued';
  }

  discardWrite(write: QueuedWrite): Promise<void> {
    return this.setWrites(this.writes.filter(other => other !== write));
  }

  /** Sends the claim's waiting writes, one flush at a time. Rejects if one stays waiting. */
  flushWrites(claimId: string): Promise<void> {
    const flush = this.activeFlush.then(() => this.sendWaitingWrites(claimId));
    this.activeFlush = Promise.allSettled([flush]);
    return flush;
  }

  /** Leaves a failure to the next flush. A server error for one claim does not block the others. */
  async flushAllWrites(): Promise<void> {
    for (const claimId of new Set(this.writes.map(write => write.claimId))) {
      try {
        await this.flushWrites(claimId);
      } catch (error) {
        if (isConnectionError(error)) {
          return;
        }
      }
    }
  }

  /** Stops sending and storing, so that a flush never continues into another user's session. */
  close(): void {
    this.isClosed = true;
  }

  private async sendWaitingWrites(claimId: string): Promise<void> {
    const write = this.writes.find(other => other.claimId === claimId && !other.refusalMessage);
    if (!write || this.isClosed) {
      return;
    }
    try {
      await this.sendWrite(write);
      await this.discardWrite(write);
    } catch (error) {
      await this.handleFailure(write, error);
    }
    await this.sendWaitingWrites(claimId);
  }

  private handleFailure(write: QueuedWrite, error: unknown): Promise<void> {
    if (!isRefusal(error)) {
      throw error;
    }
    // The claim was deleted, so no screen could show the refusal.
    if (getErrorCode(error) === 'not_found') {
      return this.discardWrite(write);
    }
    const refusedWrite = { ...write, refusalMessage: getErrorMessage(error) };
    return this.setWrites(this.writes.map(other => (other === write ? refusedWrite : other)));
  }

  private async setWrites(writes: QueuedWrite[]): Promise<void> {
    if (this.isClosed) {
      return;
    }
    const removedWrites = this.writes.filter(write => !writes.includes(write));
    this.writes = writes;
    this.listeners.forEach(listener => listener());
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(writes));
    // A failed release only leaks its resource, so it must not stop the queue.
    await Promise.allSettled(removedWrites.map(write => this.releaseWrite?.(write)));
  }
}

function hasSameTarget(first: QueuedWrite, second: QueuedWrite): boolean {
  return (
    first.kind === second.kind &&
    first.claimId === second.claimId &&
    first.targetId === second.targetId
  );
}

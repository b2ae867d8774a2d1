import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { invalidateClaim } from '../query';
import { useServices, type AppServices, type KeyValueStorage } from '../services';
import { WriteQueue, type QueuedWrite } from './WriteQueue';

/** A weak signal can fail requests without the phone ever reporting that it went offline. */
const RETRY_INTERVAL_MS = 30_000;

/** A kind of write that a feature can queue. */
export interface WriteHandler<Payload = unknown> {
  kind: string;
  sendWrite(write: QueuedWrite<Payload>, services: AppServices): Promise<unknown>;
  /** Frees what the payload refers to, once the write can never be sent again. It can run twice. */
  releaseWrite?(write: QueuedWrite<Payload>, services: AppServices): Promise<void>;
}

const WriteQueueContext = createContext<WriteQueue | null>(null);
WriteQueueContext.displayName = 'WriteQueueContext';

export function useWriteQueue(): WriteQueue {
  return useRequiredContext(WriteQueueContext);
}

export function useAllQueuedWrites(): QueuedWrite[] {
  const queue = useWriteQueue();
  return useSyncExternalStore(queue.subscribe, queue.listWrites);
}

export function useQueuedWrites<Payload>(handler: WriteHandler<Payload>, claimId: string) {
  return useAllQueuedWrites().filter(
    (write): write is QueuedWrite<Payload> =>
      write.kind === handler.kind && write.claimId === claimId,
  );
}

type WriteQueueProviderProps = PropsWithChildren<{
  storage: KeyValueStorage;
  handlers: WriteHandler[];
}>;

export function WriteQueueProvider({ storage, handlers, children }: WriteQueueProviderProps) {
  const services = useServices();
  const queryClient = useQueryClient();
  const [isRestored, setIsRestored] = useState(false);
  const [queue] = useState(
    () =>
      new WriteQueue(
        storage,
        async write => {
          await getHandler(handlers, write).sendWrite(write, services);
          await invalidateClaim(queryClient, write.claimId);
        },
        async write => getHandler(handlers, write).releaseWrite?.(write, services),
      ),
  );

  useEffect(() => {
    const flushWrites = () => queue.flushAllWrites();
    queue
      .open()
      .finally(() => setIsRestored(true))
      .then(flushWrites);
    const timer = setInterval(flushWrites, RETRY_INTERVAL_MS);
    const unsubscribeFromConnectivity = onlineManager.subscribe(flushWrites);
    const unsubscribeFromFocus = focusManager.subscribe(flushWrites);
    return () => {
      clearInterval(timer);
      unsubscribeFromConnectivity();
      unsubscribeFromFocus();
      queue.close();
    };
  }, [queue]);

  return <WriteQueueContext value={queue}>{isRestored && children}</WriteQueueContext>;
}

function getHandler(handlers: WriteHandler[], write: QueuedWrite): WriteHandler {
  const handler = handlers.find(({ kind }) => kind === write.kind);
  if (!handler) {
    throw new Error(`Write handler is missing: kind=${write.kind}`);
  }
  return handler;
}

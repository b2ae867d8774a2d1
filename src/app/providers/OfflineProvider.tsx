import type { PropsWithChildren } from 'react';

import { photoWriteHandler } from '../../features/photos';
import { roofProfileWriteHandler } from '../../features/roof-questions';
import { WriteQueueProvider, type WriteHandler } from '../../shared/offline';
import { useSession } from '../../shared/session';

const WRITE_HANDLERS: WriteHandler[] = [roofProfileWriteHandler, photoWriteHandler];

export function OfflineProvider({ children }: PropsWithChildren) {
  const { userStorage } = useSession();
  if (!userStorage) {
    return children;
  }
  return (
    <WriteQueueProvider storage={userStorage} handlers={WRITE_HANDLERS}>
      {children}
    </WriteQueueProvider>
  );
}

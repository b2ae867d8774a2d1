import { createFakeServices } from '../../../../test/fakes/services';
import { listRequestBodies, mockApi, stubError, stubResponse } from '../../../../test/mockApi';
import { sendRequest } from '../../api/httpClient';
import { WriteQueue } from '../WriteQueue';

const WRITE = { kind: 'note', claimId: 'claim-1', targetId: 'note-1', payload: { text: 'first' } };

async function openQueue(storage = createFakeServices().openStorage('user')) {
  const queue = new WriteQueue(storage, write =>
    sendRequest({ method: 'PUT', url: '/note', data: write.payload }),
  );
  await queue.open();
  return queue;
}

function restoreConnection() {
  mockApi.resetHistory();
  stubResponse('PUT', '/note', undefined);
}

beforeEach(() => {
  mockApi.onPut('/note').networkError();
});

test('a write is sent at once with a connection', async () => {
  restoreConnection();
  const queue = await openQueue();

  expect(await queue.submitWrite(WRITE)).toBe('sent');
});

test('a write made without a connection is sent after a restart', async () => {
  const storage = createFakeServices().openStorage('user');
  await (await openQueue(storage)).submitWrite(WRITE);
  restoreConnection();

  await (await openQueue(storage)).flushAllWrites();

  expect(listRequestBodies('PUT', '/note')).toEqual([{ text: 'first' }]);
});

test('a later write to the same target replaces the queued one', async () => {
  const queue = await openQueue();
  await queue.submitWrite(WRITE);

  await queue.submitWrite({ ...WRITE, payload: { text: 'second' } });

  expect(queue.listWrites()).toMatchObject([{ payload: { text: 'second' } }]);
});

test('concurrent flushes send a write once', async () => {
  const queue = await openQueue();
  await queue.submitWrite(WRITE);
  restoreConnection();

  await Promise.all([queue.flushAllWrites(), queue.flushAllWrites()]);

  expect(listRequestBodies('PUT', '/note')).toHaveLength(1);
});

test('a refused write is kept with the message of the server', async () => {
  stubError('PUT', '/note', 400, { code: 'text_too_long', message: 'Too long.' });
  const queue = await openQueue();

  await queue.submitWrite(WRITE);

  expect(queue.listWrites()).toEqual([{ ...WRITE, refusalMessage: 'Too long.' }]);
});

test('a 401 leaves the write queued', async () => {
  stubError('PUT', '/note', 401, { code: 'unauthorized', message: 'Sign in again.' });
  const queue = await openQueue();

  expect(await queue.submitWrite(WRITE)).toBe('queued');
});

describe('behind a write that fails with a server error', () => {
  async function queueWritesOfTwoClaims() {
    const queue = await openQueue();
    await queue.submitWrite({ ...WRITE, claimId: 'failing-claim', payload: { text: 'failing' } });
    await queue.submitWrite(WRITE);
    mockApi.onPut('/note').reply(({ data }) => [data.includes('failing') ? 500 : 200]);
    return queue;
  }

  test('the write of another claim syncs', async () => {
    const queue = await queueWritesOfTwoClaims();

    await queue.flushAllWrites();

    expect(queue.listWrites()).toMatchObject([{ claimId: 'failing-claim' }]);
  });

  test('the flush of another claim succeeds', async () => {
    const queue = await queueWritesOfTwoClaims();

    await expect(queue.flushWrites(WRITE.claimId)).resolves.toBeUndefined();
  });
});

test('a closed queue sends nothing', async () => {
  const queue = await openQueue();
  await queue.submitWrite(WRITE);
  restoreConnection();

  queue.close();
  await queue.flushAllWrites();

  expect(listRequestBodies('PUT', '/note')).toEqual([]);
});

test('a replaced write is released, and the queued one is not', async () => {
  const releaseWrite = jest.fn();
  const storage = createFakeServices().openStorage('user');
  const queue = new WriteQueue(storage, () => Promise.reject(new Error('offline')), releaseWrite);
  await queue.submitWrite(WRITE);

  await queue.submitWrite({ ...WRITE, payload: { text: 'second' } });

  expect(releaseWrite.mock.calls).toEqual([[WRITE]]);
});

test('a sent write is released only after it has left the storage', async () => {
  const storage = createFakeServices().openStorage('user');
  const storedValues: unknown[] = [];
  const queue = new WriteQueue(storage, jest.fn(), async () => {
    storedValues.push(await storage.getItem('writeQueue'));
  });

  await queue.submitWrite(WRITE);

  expect(storedValues).toEqual(['[]']);
});

import notifee, { EventType } from 'react-native-notify-kit';

import type { ScheduledNotification } from '../../services';
import { createNotifications } from '../notifications';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const DAY_MS = 24 * 60 * 60 * 1000;

function buildNotification(dayOffset: number): ScheduledNotification {
  return {
    id: `day-${dayOffset}`,
    title: 'Time to follow up',
    body: '4821 Pecan Hollow Dr',
    claimId: 'claim-1',
    at: new Date(Date.now() + dayOffset * DAY_MS),
  };
}

function listScheduledIds() {
  return jest.mocked(notifee.createTriggerNotification).mock.calls.map(([{ id }]) => id);
}

async function emitBackgroundEvent(type: EventType) {
  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.calls[0];
  await handleEvent({ type, detail: { notification: { data: { claim_id: 'claim-1' } } } });
}

beforeEach(() => jest.clearAllMocks());

test('a notification whose time has passed is not scheduled', async () => {
  await createNotifications().replaceScheduled([-1, 1].map(buildNotification));

  expect(listScheduledIds()).toEqual(['day-1']);
});

test('only the 50 earliest notifications are scheduled', async () => {
  const latestFirst = Array.from({ length: 51 }, (_, index) => buildNotification(51 - index));

  await createNotifications().replaceScheduled(latestFirst);

  expect(listScheduledIds()).toHaveLength(50);
  expect(listScheduledIds()).not.toContain('day-51');
});

test('a tap before any subscription reaches only the first subscriber', async () => {
  const notifications = createNotifications();
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  await emitBackgroundEvent(EventType.PRESS);

  notifications.subscribeToTaps(firstListener);
  notifications.subscribeToTaps(secondListener);

  expect(firstListener.mock.calls).toEqual([['claim-1']]);
  expect(secondListener).not.toHaveBeenCalled();
});

test('a delivery is not reported as a tap', async () => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);

  await emitBackgroundEvent(EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});

import { buildRevision, buildSendOverview } from '../../../../test/builders/sending';
import { getSendStage } from '../domain/sendStage';

const SENT_OVERVIEW = buildSendOverview({ revisions: [buildRevision()] });

test('an unchanged counter stays sent', () => {
  expect(getSendStage(SENT_OVERVIEW, 'awaiting_response')).toBe('sent');
});

test('a counter whose total changed after the send is ready again', () => {
  expect(getSendStage({ ...SENT_OVERVIEW, total: '1022.40' }, 'sent')).toBe('ready');
});

test('a denied counter is ready again', () => {
  expect(getSendStage(SENT_OVERVIEW, 'denied')).toBe('ready');
});

test('a closed claim offers no send', () => {
  expect(getSendStage(buildSendOverview(), 'closed')).toBe('closed');
});

test('a counter without included lines offers no send', () => {
  expect(getSendStage(buildSendOverview({ line_count: 0 }), 'opened')).toBe('empty');
});

import { buildComparison } from '../../../../test/builders/comparison';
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

test('a partly granted counter offers no send', () => {
  expect(getSendStage(SENT_OVERVIEW, 'partially_approved', buildComparison())).toBe('granted');
});

test('a partial approval offers no send before its lines are marked', () => {
  const comparison = buildComparison({ granted_total: '0.00' });

  expect(getSendStage(SENT_OVERVIEW, 'partially_approved', comparison)).toBe('granted');
});

test('the next supplement is ready even when its total equals the sent one', () => {
  const comparison = buildComparison({ is_superseded: true, granted_total: '0.00' });

  expect(getSendStage(SENT_OVERVIEW, 'awaiting_response', comparison)).toBe('ready');
});

test('a closed claim offers no send', () => {
  expect(getSendStage(buildSendOverview(), 'closed')).toBe('closed');
});

test('a counter without included lines offers no send', () => {
  expect(getSendStage(buildSendOverview({ line_count: 0 }), 'opened')).toBe('empty');
});

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { setUpBackend, START_TIME } from '@/test/support/setUpBackend';
import { setUpRules } from '@/test/support/setUpRules';

const backend = setUpBackend();
const connectAs = setUpRules();

function getNoticeAs(userId) {
  return connectAs({ userId, email: `${userId}@example.com` }).doc('notices/notice');
}

beforeEach(() => backend.db.doc('notices/notice').set({ userId: 'recipient', readAt: null }));

test('the recipient marks a notice as read', async () => {
  await assertSucceeds(getNoticeAs('recipient').update({ readAt: START_TIME }));
});

test('the recipient cannot change another field', async () => {
  await assertFails(getNoticeAs('recipient').update({ readAt: START_TIME, userId: 'other' }));
});

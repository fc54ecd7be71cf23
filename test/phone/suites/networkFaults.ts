import { act, screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function';
import { FirestoreRemote } from '@/api/sync';
import { Refusal } from '@/domain/core/refusal';
import { MINUTE_MS } from '@/domain/core/time';
import { goalCollection } from '@/domain/nutrition/schemas';
import { getSyncEngine } from '@/store/records';
import { pressButton, waitForIdle } from '../support/device';
import { disableNetwork } from '../support/firebase/firestore';
import { handleCall } from '../support/firebase/functions';
import { enterBusinessWorkspace, launchApp } from '../support/launchApp';

const NO_IMPACT_TEXT = 'Nobody has booked.';

async function recordRenewal() {
  await pressButton(/Carla Client/);
  await pressButton('Renew');
  await pressButton('Record €50.00');
}

/** Keeps the next call pending, and returns the function that sends its reply. */
function delayNextReply(output) {
  let sendReply;
  handleCall.mockReturnValueOnce(new Promise((resolve) => (sendReply = () => resolve(output))));
  return sendReply;
}

describe('network faults', () => {
  test('a desk payment that is repeated on a reopened screen keeps its request ID', async () => {
    await launchApp('/business/renewals', { prepareDevice: enterBusinessWorkspace });
    handleCall.mockRejectedValueOnce(new Refusal('timeout')).mockResolvedValueOnce(null);
    await recordRenewal();
    await pressButton('Close');
    await pressButton('Back');

    await recordRenewal();

    const [firstCall, secondCall] = handleCall.mock.calls;
    expect(secondCall[1].requestId).toBe(firstCall[1].requestId);
  });

  test('a reply that arrives after its editor was left closes no other screen', async () => {
    await launchApp('/business/plans', { prepareDevice: enterBusinessWorkspace });
    const sendReply = delayNextReply({ planId: 'plan' });
    await pressButton(/^Monthly 8/);
    await pressButton('Save');
    await pressButton('Back');

    sendReply();
    await waitForIdle();

    expect(screen.getByText('On sale')).toBeVisible();
  });

  test('a reopened cancellation does not show the impact that was fetched before', async () => {
    await launchApp('/business/timetable/session?sessionId=session', {
      prepareDevice: enterBusinessWorkspace,
    });
    handleCall.mockResolvedValueOnce({ bookings: [], waitlistCount: 0 });
    await pressButton('Cancel this session');
    await screen.findByText(NO_IMPACT_TEXT);
    await pressButton('Close');
    delayNextReply();

    await pressButton('Cancel this session');

    expect(screen.queryByText(NO_IMPACT_TEXT)).toBeNull();
  });

  test('a retry after an outage reconnects to Firestore', async () => {
    await launchApp('/settings');
    await screen.findByText('My memberships');
    await disableNetwork();
    await pressButton('My memberships');
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    await pressButton('Try again');

    expect(await screen.findByText('Monthly 8')).toBeVisible();
  });

  test('a new device cannot save a goal before it has downloaded the stored one', async () => {
    const watchPage = jest.spyOn(FirestoreRemote.prototype, 'watchPage').mockReturnValue(noop);
    await launchApp('/progress');
    await waitFor(() => expect(watchPage).toHaveBeenCalled());
    watchPage.mockRestore();
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
    await pressButton('Change goal');

    await pressButton('Save');

    expect(await screen.findByText('Needs connection')).toBeVisible();
    expect(getSyncEngine().listRecords(goalCollection)).toEqual([]);
  });

  test('a closed date says when its remaining sessions could not be loaded', async () => {
    await launchApp('/business/profile', { prepareDevice: enterBusinessWorkspace });
    await screen.findByText('Closed dates');
    await disableNetwork();

    await pressButton(/^Closed dates/);
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(screen.getByText('That took too long. Try again.')).toBeVisible();
  });
});

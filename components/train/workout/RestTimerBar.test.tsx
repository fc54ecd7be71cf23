import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createWorkout } from '@/domain/train/workout';
import { useRestAlert } from '@/hooks/train/useRestAlert';
import { i18n } from '@/locales/i18n';
import { useIdentityStore, useProfileStore } from '@/store/account';
import { setActiveWorkout, useWorkoutStore } from '@/store/workout';
import { setAppState } from '@/test/phone/support/device';
import { playSuccessHaptic } from '@/utility/haptics';
import { RestTimerBar } from './RestTimerBar';

const mockDueTimes = new Map();

jest.mock('@/hooks/sync/useRecords', () => ({ useRecords: () => [] }));
jest.mock('@/utility/haptics');
jest.mock('@/utility/localNotifications', () => ({
  localNotifications: {
    schedule: ({ id }, timestamp) => mockDueTimes.set(id, timestamp),
    cancel: (id) => mockDueTimes.delete(id),
  },
}));

const START_TIME = Date.parse('2027-03-01T17:00:00Z');
const END_TIME = START_TIME + 120_000;

function RunningRest() {
  useRestAlert();
  const rest = useWorkoutStore((state) => state.activeWorkout?.rest);
  return rest && <RestTimerBar rest={rest} />;
}

function startRest({ restTimerAlerts = true } = {}) {
  useIdentityStore.setState({ identity: { userId: 'user' } });
  useProfileStore.setState({ preferences: { restTimerAlerts } });
  setActiveWorkout({
    ...createWorkout('workout', { routineId: null, name: '', plan: [] }, START_TIME),
    rest: { endsAt: END_TIME, durationSeconds: 120, exerciseKey: 0 },
  });
  render(
    <I18nextProvider i18n={i18n}>
      <RunningRest />
    </I18nextProvider>
  );
}

/** While the phone is locked, the clock advances but no timer or animation frame runs. */
function lockPhone({ lockSeconds, unlockSeconds }) {
  act(() => jest.advanceTimersByTime(lockSeconds * 1000));
  setAppState('background');
  jest.setSystemTime(START_TIME + unlockSeconds * 1000);
  setAppState('active');
  act(() => jest.advanceTimersByTime(0));
}

function listDueTimes() {
  return [...mockDueTimes.values()];
}

beforeEach(() => {
  jest.setSystemTime(START_TIME);
  mockDueTimes.clear();
});

describe('a rest of 120 s', () => {
  test('shows 20 s left after the phone was locked from 45 s to 100 s', () => {
    startRest();

    lockPhone({ lockSeconds: 45, unlockSeconds: 100 });

    expect(screen.getByRole('timer')).toHaveTextContent('0:20');
  });

  test('has one notification due at 120 s after the phone was locked', () => {
    startRest();

    lockPhone({ lockSeconds: 45, unlockSeconds: 100 });

    expect(listDueTimes()).toEqual([END_TIME]);
  });

  test('is over when the phone is unlocked after its end', () => {
    startRest();

    lockPhone({ lockSeconds: 45, unlockSeconds: 300 });

    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('cancels its notification when skipped', () => {
    startRest();

    fireEvent.press(screen.getByRole('button', { name: 'Skip' }));

    expect(listDueTimes()).toEqual([]);
  });

  test('moves its notification when extended', () => {
    startRest();

    fireEvent.press(screen.getByRole('button', { name: 'Rest 15 seconds more' }));

    expect(listDueTimes()).toEqual([END_TIME + 15_000]);
  });

  test('schedules no notification when rest alerts are off', () => {
    startRest({ restTimerAlerts: false });

    expect(listDueTimes()).toEqual([]);
  });

  test('vibrates once when it ends in the foreground', () => {
    startRest();

    act(() => jest.advanceTimersByTime(120_000));

    expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
  });
});

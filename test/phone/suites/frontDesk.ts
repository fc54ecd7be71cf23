import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { useCameraPermissions } from 'expo-camera';
import { booking } from '../fixtures/clients';
import { pressButton } from '../support/device';
import { enterBusinessWorkspace, launchApp } from '../support/launchApp';

function launchWithBookings(path, clientNames) {
  const bookings = clientNames.map((clientName, index) => ({
    ...booking,
    id: `booking-${index}`,
    clientName,
  }));
  return launchApp(path, { documents: { bookings }, prepareDevice: enterBusinessWorkspace });
}

describe('the front desk', () => {
  beforeEach(() => {
    useCameraPermissions.mockReturnValue([{ granted: true }]);
  });

  test.each(['/business/check-in', '/business/bookings'])('%s lists by name', async (path) => {
    await launchWithBookings(path, ['Zoe Soto', 'Álvaro Soto', 'Marta Soto']);

    const names = await screen.findAllByText(/Soto$/);

    expect(names.map(({ props }) => props.children)).toEqual([
      'Álvaro Soto',
      'Marta Soto',
      'Zoe Soto',
    ]);
  });

  test('check-in counts the arrivals that it does not list', async () => {
    const clientNames = range(12).map((index) => `Client ${index}`);

    await launchWithBookings('/business/check-in', clientNames);

    expect(await screen.findByText(/^And 2 more/)).toBeVisible();
  });

  test('a free slot that a walk-in selects is not marked as rented', async () => {
    await launchApp('/business/walk-in', { prepareDevice: enterBusinessWorkspace });
    fireEvent.press(await screen.findByText('Centre Court'));

    await pressButton('18:00');

    expect(screen.getByText('Change session')).toBeVisible();
    expect(screen.queryByText('Rented')).toBeNull();
  });
});

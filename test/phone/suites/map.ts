import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { business } from '../fixtures/club';
import { pressButton } from '../support/device';
import { launchApp, selectClubCity } from '../support/launchApp';

const otherBusiness = {
  ...business,
  id: 'other-club',
  name: 'Harbour Gym',
  lat: business.lat + 0.001,
};

async function openExplore(androidKey) {
  jest.requireMock('@/config/settings').GOOGLE_MAPS_ANDROID_KEY = androidKey;
  await launchApp('/explore', {
    documents: { businesses: [business, otherBusiness] },
    prepareDevice: selectClubCity,
  });
  await screen.findByText(business.name);
}

describe('the map', () => {
  test('shows the club of the pressed marker', async () => {
    await openExplore('maps-key');
    await pressButton('Map');
    const markers = screen.UNSAFE_getAllByType(Marker);

    fireEvent.press(markers.find(({ props }) => props.coordinate.latitude === otherBusiness.lat));

    expect(screen.getByText(otherBusiness.name)).toBeVisible();
    expect(screen.queryByText(business.name)).toBeNull();
  });

  test('is offered without a Google Maps key on iOS only', async () => {
    await openExplore(null);

    expect(screen.queryAllByLabelText('Map')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });
});

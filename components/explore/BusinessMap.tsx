import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { colors } from '@/components/ui/theme';
import { GOOGLE_MAPS_ANDROID_KEY } from '@/config/settings';
import { fitRegion } from '@/domain/explore/mapRegion';
import type { BusinessMapProps } from './BusinessMap.types';

/** iOS uses Apple Maps, which needs no key. Google Maps crashes on Android without one. */
export function isMapAvailable(): boolean {
  return Platform.OS !== 'android' || GOOGLE_MAPS_ANDROID_KEY !== null;
}

export function BusinessMap({ origin, businesses, onSelect }: BusinessMapProps): ReactNode {
  const { lat, lng, latSpan, lngSpan } = fitRegion(origin, businesses);
  return (
    // A new result remounts the map to fit it; otherwise the user's pan and zoom are kept.
    <MapView
      key={businesses.map((business) => business.id).join()}
      style={{ flex: 1 }}
      initialRegion={{
        latitude: lat,
        longitude: lng,
        latitudeDelta: latSpan,
        longitudeDelta: lngSpan,
      }}
      toolbarEnabled={false}
      moveOnMarkerPress={false}>
      {businesses.map((business) => (
        <Marker
          key={business.id}
          coordinate={{ latitude: business.lat, longitude: business.lng }}
          title={business.name}
          pinColor={colors.brand}
          onPress={() => onSelect(business.id)}
        />
      ))}
    </MapView>
  );
}

import { uniq } from 'es-toolkit/array';
import { geohashForLocation } from 'geofire-common';
import type { BusinessDetails } from '@/domain/business/details';
import type { Business } from '@/domain/business/schemas';

type EditableFields = Omit<BusinessDetails, 'pin'> & Pick<Business, 'lat' | 'lng' | 'geohash'>;

export function buildEditableFields({ pin, ...details }: BusinessDetails): EditableFields {
  return {
    ...details,
    ...pin,
    geohash: geohashForLocation([pin.lat, pin.lng]),
    sports: uniq(details.sports),
  };
}

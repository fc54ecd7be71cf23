import type { Coordinates } from '@/domain/business/coordinates';
import type { Business } from '@/domain/business/schemas';

export interface BusinessMapProps {
  origin: Coordinates;
  businesses: Business[];
  selectedId: string | undefined;
  onSelect(businessId: string): void;
}

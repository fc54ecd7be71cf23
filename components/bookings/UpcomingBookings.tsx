import type { ReactNode } from 'react';

export function UpcomingBookings(): ReactNode {
  return null;
}

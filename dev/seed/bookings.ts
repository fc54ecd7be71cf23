import type { Ports } from '@/functions/core/ports';

export async function seedBookings(_ports: Ports): Promise<void> {}

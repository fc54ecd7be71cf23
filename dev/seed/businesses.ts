import type { Ports } from '@/functions/core/ports';

export async function seedBusinesses(_ports: Ports): Promise<void> {}

import type { Ports } from '@/functions/core/ports';

export async function seedMemberships(_ports: Ports): Promise<void> {}

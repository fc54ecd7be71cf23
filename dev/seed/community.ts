import type { Ports } from '@/functions/core/ports';

export async function seedCommunity(_ports: Ports): Promise<void> {}

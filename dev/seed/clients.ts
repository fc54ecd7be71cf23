import type { Ports } from '@/functions/core/ports';

export async function seedClients(_ports: Ports): Promise<void> {}

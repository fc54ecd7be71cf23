import type { Ports } from '@/functions/core/ports';

export async function seedTraining(_ports: Ports): Promise<void> {}

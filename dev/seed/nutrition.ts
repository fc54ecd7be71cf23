import type { Ports } from '@/functions/core/ports';

export async function seedNutrition(_ports: Ports): Promise<void> {}

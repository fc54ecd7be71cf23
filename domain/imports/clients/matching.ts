import { uniqBy } from 'es-toolkit/array';
import { getNationalNumber } from '@/domain/clients/phone';
import type { ClientContact } from '@/domain/clients/schemas';
import { normalizeText } from '@/domain/core/text';
import type { ImportedClient } from '@/domain/imports/contracts';
import type { MembershipPlan } from '@/domain/memberships/schemas';

/** The plan ID that the user chose for each normalized plan name; null imports no membership. */
export type PlanChoices = ReadonlyMap<string, string | null>;

/**
 * Of two contacts with the same name: they are one person if they share an email address or phone
 * number, or if they have neither to compare.
 */
export function isSamePerson(first: ClientContact, second: ClientContact): boolean {
  const comparablePairs = [
    [first.email, second.email],
    [first.phone, second.phone].map((phone) => phone && getNationalNumber(phone)),
  ].filter((pair) => pair.every(Boolean));
  return (
    comparablePairs.length === 0 ||
    comparablePairs.some(([firstValue, secondValue]) => firstValue === secondValue)
  );
}

export function hasExpired({ expiryDate }: ImportedClient, today: string): boolean {
  return expiryDate !== null && expiryDate < today;
}

/** Lists the distinct plan names of the memberships that are still valid. */
export function listPlanNames(clients: ImportedClient[], today: string): string[] {
  const validClients = clients.filter((client) => !hasExpired(client, today));
  return uniqBy(
    validClients.flatMap(({ planName }) => planName ?? []),
    normalizeText
  );
}

/** Returns the chosen plan, else the plan of the same name, else undefined until the user chooses. */
export function findPlanId(
  planName: string,
  plans: MembershipPlan[],
  choices: PlanChoices
): string | null | undefined {
  const key = normalizeText(planName);
  return choices.has(key)
    ? choices.get(key)
    : plans.find((plan) => normalizeText(plan.name) === key)?.id;
}

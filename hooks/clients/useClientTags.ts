import { buildClientTagsQuery } from '@/api/clients';
import { useClub } from '@/hooks/business/useClub';
import { useLiveQuery } from '@/hooks/core/useLiveData';

/** Returns the tags in use at the current business, in alphabetical order. */
export function useClientTags(): string[] {
  const { data: tags = [] } = useLiveQuery(buildClientTagsQuery(useClub().business.id));
  return tags.map((tag) => tag.name).sort((first, second) => first.localeCompare(second));
}

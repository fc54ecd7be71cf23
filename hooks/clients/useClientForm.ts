import { isEqual } from 'es-toolkit/predicate';
import { useWatch, type Control } from 'react-hook-form';
import { saveClientContract } from '@/domain/clients/contracts';
import { clientDetailsSchema, type Client, type ClientDetails } from '@/domain/clients/schemas';
import { listDuplicateKeys } from '@/domain/clients/search';
import type { Refusal } from '@/domain/core/refusal';
import { useClub } from '@/hooks/business/useClub';
import { useCallable } from '@/hooks/core/useAction';
import { useLiveZodForm } from '@/hooks/core/useZodForm';
import { useLikelyDuplicates } from './useLikelyDuplicates';

interface ClientForm {
  control: Control<ClientDetails>;
  duplicates: Client[];
  isDirty: boolean;
  isSaving: boolean;
  error: Refusal | null;
  submit(): void;
}

/** Edits a client, or creates one when `initial` has no `id`. */
export function useClientForm(
  initial: Partial<Client>,
  onSaved: (client: Client) => void
): ClientForm {
  const { id: clientId = null, name = '', email = null, phone = null, tags = [] } = initial;
  const { business } = useClub();
  const save = useCallable(saveClientContract);
  const form = useLiveZodForm(clientDetailsSchema, { name, email, phone, tags });
  const values = useWatch({ control: form.control });
  const contact = { name, email, phone, ...values };
  const duplicates = useLikelyDuplicates(contact, clientId);
  // Staff have already decided that the saved details belong to a separate client.
  const hasSavedContact = isEqual(listDuplicateKeys(contact), initial.duplicateKeys);

  return {
    control: form.control,
    duplicates: hasSavedContact ? [] : duplicates,
    isDirty: form.formState.isDirty,
    isSaving: save.isPending,
    error: save.error,
    submit: form.handleSubmit(async (details) => {
      const outcome = await save.run({ businessId: business.id, clientId, details });
      if (outcome.ok) onSaved(outcome.data);
    }),
  };
}

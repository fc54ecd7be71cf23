import { omit } from 'es-toolkit/object';
import { createAccountStore } from './createAccountStore';

export const useDraftStore = createAccountStore<{ drafts: Record<string, unknown> }>({
  name: 'drafts',
  version: 1,
  initialState: { drafts: {} },
});

export function saveDraft(key: string, value: unknown): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: value } }));
}

export function deleteDraft(key: string): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: omit(drafts, [key]) }));
}

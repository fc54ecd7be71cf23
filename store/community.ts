import { createAccountStore } from './createAccountStore';

const MAX_VIEWED_STORY_COUNT = 500;

/** Apart from the text drafts, so that a keystroke does not rewrite the image data. */
export const useDraftImageStore = createAccountStore<{
  postImages: string[];
  storyImage: string | null;
}>({ name: 'draftImages', version: 1, initialState: { postImages: [], storyImage: null } });

export const useViewedStoryStore = createAccountStore<{ storyIds: string[] }>({
  name: 'viewedStories',
  version: 1,
  initialState: { storyIds: [] },
});

export function markStoryViewed(storyId: string): void {
  const { storyIds } = useViewedStoryStore.getState();
  if (storyIds.includes(storyId)) return;
  useViewedStoryStore.setState({ storyIds: [...storyIds, storyId].slice(-MAX_VIEWED_STORY_COUNT) });
}

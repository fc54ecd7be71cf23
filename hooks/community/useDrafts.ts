import { useDraft, type Draft } from '@/hooks/core/useDraft';
import { useDraftImageStore } from '@/store/community';

export interface PostDraft {
  groupId: string | null;
  text: string;
  images: string[];
}

interface StoryDraft {
  caption: string;
  image: string | null;
}

export function usePostDraft(): Draft<PostDraft> & { hasContent: boolean } {
  const draft = useDraft<Omit<PostDraft, 'images'>>('post', { groupId: null, text: '' });
  const storedImages = useDraftImageStore((state) => state.postImages);
  return {
    value: { ...draft.value, images: storedImages },
    hasContent: draft.value.text.trim() !== '' || storedImages.length > 0,
    setValue({ images, ...fields }) {
      draft.setValue(fields);
      if (images !== storedImages) useDraftImageStore.setState({ postImages: images });
    },
    clear() {
      draft.clear();
      useDraftImageStore.setState({ postImages: [] });
    },
  };
}

export function useStoryDraft(): Draft<StoryDraft> {
  const captionDraft = useDraft('storyCaption', '');
  const storedImage = useDraftImageStore((state) => state.storyImage);
  return {
    value: { caption: captionDraft.value, image: storedImage },
    setValue({ caption, image }) {
      captionDraft.setValue(caption);
      if (image !== storedImage) useDraftImageStore.setState({ storyImage: image });
    },
    clear() {
      captionDraft.clear();
      useDraftImageStore.setState({ storyImage: null });
    },
  };
}

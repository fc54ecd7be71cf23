import { skipToken, useQuery } from '@tanstack/react-query';
import { fetchImageDataUrl } from '@/api/images';
import { isDataUrl } from '@/domain/images/imageUrl';
import { toLoadable, type Loadable } from '@/hooks/core/loadable';

/** Resolves a stored image's reference, or a picked image's data URL, to a displayable URI. */
export function useImageUri(imageUrl: string | null): Loadable<string> {
  const isPicked = imageUrl !== null && isDataUrl(imageUrl);
  const reference = isPicked ? null : imageUrl;
  const storedImage = toLoadable(
    useQuery({
      queryKey: ['image', reference],
      queryFn: reference === null ? skipToken : () => fetchImageDataUrl(reference),
      // An image never changes, so only a failed fetch is repeated.
      staleTime: (query) => (query.state.data === undefined ? 0 : 'static'),
    })
  );
  return isPicked ? { ...storedImage, data: imageUrl } : storedImage;
}

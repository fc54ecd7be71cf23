import { businessCollection } from '@/domain/business/schemas';
import { setBusinessPhotosContract } from '@/domain/images/contracts';
import { getOpenBusiness } from '@/functions/business/getOpenBusiness';
import { defineCallable } from '@/functions/core/callable';
import { runOnce } from '@/functions/core/idempotency';
import { replaceImages } from './imageStorage';

export const setBusinessPhotos = defineCallable(setBusinessPhotosContract, (input, context) =>
  runOnce(context, input.requestId, async (work) => {
    const business = await getOpenBusiness(work, input.businessId);
    const photos = await replaceImages(
      work,
      { parentType: 'business', parentId: business.id, uploaderId: context.caller.userId },
      input.photos,
      business.photos
    );
    work.update(businessCollection, business.id, { photos });
    return null;
  })
);

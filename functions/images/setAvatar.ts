import { userCollection } from '@/domain/auth/schemas';
import { setAvatarContract } from '@/domain/images/contracts';
import { defineCallable } from '@/functions/core/callable';
import { runOnce } from '@/functions/core/idempotency';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { deleteImages, storeImage } from './imageStorage';

export async function deleteAvatar(work: UnitOfWork, userId: string): Promise<void> {
  const user = await work.find(userCollection, userId);
  if (!user?.avatarUrl) return;
  deleteImages(work, [user.avatarUrl]);
  work.update(userCollection, userId, { avatarUrl: null });
}

export const setAvatar = defineCallable(setAvatarContract, ({ requestId, image }, context) =>
  runOnce(context, requestId, async (work) => {
    const { id } = await work.get(userCollection, context.caller.userId);
    await deleteAvatar(work, id);
    if (image !== null) {
      const target = { parentType: 'user', parentId: id, uploaderId: id } as const;
      work.update(userCollection, id, { avatarUrl: await storeImage(work, target, image) });
    }
    return null;
  })
);

import { reportPostContract, reviewPostContract } from '@/domain/community/contracts';
import { postCollection, reportCollection, type Report } from '@/domain/community/schemas';
import { Refusal } from '@/domain/core/refusal';
import { defineCallable } from '@/functions/core/callable';
import { deriveId } from '@/functions/core/documents';
import { runOnce } from '@/functions/core/idempotency';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { sendNotice } from '@/functions/notices/sendNotice';
import { authorizeContribution, getVisiblePost } from './access';
import { removePost } from './posts';

export const HIDING_REPORT_COUNT = 3;

function listOpenReports(work: UnitOfWork, postId: string): Promise<Report[]> {
  return work.findWhere(reportCollection, { targetId: postId, status: 'open' });
}

export const reportPost = defineCallable(reportPostContract, ({ postId, reason }, context) =>
  runUnitOfWork(context, async (work) => {
    const reporterId = context.caller.userId;
    // A resolved report keeps this ID taken, so the same people cannot hide a restored post again.
    const id = deriveId(postId, reporterId);
    if (await work.find(reportCollection, id)) return null;

    await authorizeContribution(work, reporterId);
    const post = await getVisiblePost(work, postId, reporterId);
    if (post.authorId === reporterId) throw new Refusal('forbidden');
    work.save(reportCollection, {
      id,
      targetType: 'post',
      targetId: postId,
      reporterId,
      reason,
      status: 'open',
    });

    const openReports = await listOpenReports(work, postId);
    if (openReports.length >= HIDING_REPORT_COUNT) {
      work.update(postCollection, postId, { hidden: true });
      sendNotice(work, { userId: post.authorId, type: 'post_hidden', params: {}, target: null });
    }
    return null;
  })
);

export const reviewPost = defineCallable(reviewPostContract, (input, context) =>
  runOnce(context, input.requestId, async (work) => {
    const post = await work.find(postCollection, input.postId);
    if (!post?.hidden) throw new Refusal('not_found');

    for (const report of await listOpenReports(work, post.id)) {
      work.update(reportCollection, report.id, { status: 'resolved' });
    }
    if (input.decision === 'remove') removePost(work, post);
    else work.update(postCollection, post.id, { hidden: false });
    return null;
  })
);

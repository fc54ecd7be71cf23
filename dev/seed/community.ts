import type { Account } from '@/dev/fixtures/auth';
import {
  createFollows,
  createGroup,
  createPost,
  createStory,
  reportPost,
} from '@/dev/fixtures/community';
import { buildImageUpload } from '@/dev/fixtures/images';
import { freezeClock, invokeCallable } from '@/dev/invokeCallable';
import {
  addCommentContract,
  joinGroupContract,
  setLikeContract,
} from '@/domain/community/contracts';
import { HOUR_MS } from '@/domain/core/time';
import type { Ports } from '@/functions/core/ports';
import { SEED_MEMBERS } from './clients';
import {
  FOLLOWEES,
  GROUPS,
  POSTS,
  STORIES,
  type SeedGroup,
  type SeedPost,
} from './communityContent';
import { TEST_LOGINS } from './logins';

const COMMENT_INTERVAL_HOURS = 0.4;

function getAccount(personIndex: number): Account {
  const account = [TEST_LOGINS.member, ...SEED_MEMBERS][personIndex];
  if (!account) throw new RangeError(`No seed account has personIndex ${personIndex}`);
  return account;
}

function rewindClock(ports: Ports, hours: number): Ports {
  return freezeClock(ports, ports.clock.now() - Math.round(hours * HOUR_MS));
}

async function seedPost(ports: Ports, post: SeedPost, groupId: string | null): Promise<void> {
  const { text, ageHours, pictureVariants = [], likers = [], comments = [], reporters = [] } = post;
  const input = { text, groupId, images: pictureVariants.map(buildImageUpload) };
  const { id: postId } = await createPost(
    rewindClock(ports, ageHours),
    getAccount(post.author),
    input
  );

  for (const liker of likers) {
    await invokeCallable(ports, getAccount(liker), setLikeContract, { postId, isLiked: true });
  }
  for (const [index, [author, commentText]] of comments.entries()) {
    const pastPorts = rewindClock(ports, ageHours - (index + 1) * COMMENT_INTERVAL_HOURS);
    const comment = { postId, text: commentText };
    await invokeCallable(pastPorts, getAccount(author), addCommentContract, comment);
  }
  await reportPost(ports, postId, reporters.map(getAccount));
}

async function seedGroup(ports: Ports, group: SeedGroup): Promise<void> {
  const { owner, members, requesters = [], posts, ...details } = group;
  const groupId = await createGroup(ports, getAccount(owner), {
    ...details,
    members: members.map(getAccount),
  });
  for (const requester of requesters) {
    await invokeCallable(ports, getAccount(requester), joinGroupContract, { groupId });
  }
  for (const post of posts) await seedPost(ports, post, groupId);
}

export async function seedCommunity(ports: Ports): Promise<void> {
  const followeeIds = FOLLOWEES.map((personIndex) => getAccount(personIndex).userId);
  await createFollows(ports, TEST_LOGINS.member, followeeIds);
  for (const post of POSTS) await seedPost(ports, post, null);
  for (const group of GROUPS) await seedGroup(ports, group);
  for (const { author, ageHours, pictureVariant, caption } of STORIES) {
    const story = { caption, image: buildImageUpload(pictureVariant) };
    await createStory(rewindClock(ports, ageHours), getAccount(author), story);
  }
}

import { noticeCollection } from '@/domain/notices/schemas';

export async function listNoticeTypes(backend, { userId }) {
  const notices = await backend.listDocuments(noticeCollection, { userId });
  return notices.map((notice) => notice.type).sort();
}

import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { reviewPostContract } from '@/domain/community/contracts';
import { REPORT_REASONS, type Post } from '@/domain/community/schemas';
import { useOpenReports } from '@/hooks/community/useModeration';
import { useCallable } from '@/hooks/core/useAction';
import { PostHeader } from './PostHeader';
import { PostImages } from './PostImages';

function ReportReasons({ postId }: { postId: string }): ReactNode {
  const { t } = useTranslation();
  const reports = useOpenReports(postId).data ?? [];
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {REPORT_REASONS.map((reason) => {
        const reportCount = reports.filter((report) => report.reason === reason).length;
        const label = `${t(`community.report.reasons.${reason}`)} · ${reportCount}`;
        return reportCount > 0 && <Pill key={reason} tone="warning" icon={Flag} label={label} />;
      })}
    </View>
  );
}

export function HiddenPostCard({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const restoration = useCallable(reviewPostContract);
  const removal = useCallable(reviewPostContract);

  async function restorePost(): Promise<void> {
    const outcome = await restoration.run({ postId: post.id, decision: 'restore' });
    if (outcome.ok) showToast(t('community.moderation.restored'));
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('community.post.remove.title'),
      message: t('community.post.remove.message'),
      confirmLabel: t('community.post.remove.action'),
    });
    if (!isConfirmed) return;
    const outcome = await removal.run({ postId: post.id, decision: 'remove' });
    if (outcome.ok) showToast(t('community.post.remove.done'));
  }

  return (
    <Card>
      <PostHeader post={post} hasGroupLink />
      {post.text !== '' && <Text selectable>{post.text}</Text>}
      <PostImages imageUrls={post.imageUrls} />
      <ReportReasons postId={post.id} />
      <ErrorBanner error={restoration.error ?? removal.error} />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          size="small"
          className="flex-1"
          label={t('common.restore')}
          isLoading={restoration.isPending}
          isDisabled={removal.isPending}
          onPress={restorePost}
        />
        <Button
          size="small"
          className="flex-1"
          label={t('common.remove')}
          isLoading={removal.isPending}
          isDisabled={restoration.isPending}
          onPress={confirmRemoval}
        />
      </View>
    </Card>
  );
}

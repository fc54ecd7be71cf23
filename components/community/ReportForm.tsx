import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList } from '@/components/ui/OptionList';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { reportPostContract } from '@/domain/community/contracts';
import { REPORT_REASONS, type Report } from '@/domain/community/schemas';
import { useCallable } from '@/hooks/core/useAction';

export function ReportForm({ postId, onSent }: { postId: string; onSent(): void }): ReactNode {
  const { t } = useTranslation();
  const reportPost = useCallable(reportPostContract);
  const [reason, setReason] = useState<Report['reason']>();

  async function sendReport(): Promise<void> {
    if (!reason) return;
    const outcome = await reportPost.run({ postId, reason });
    if (!outcome.ok) return;
    showToast(t('community.report.sent'));
    onSent();
  }

  return (
    <>
      <Text color="muted">{t('community.report.message')}</Text>
      <OptionList
        label={t('community.report.reason')}
        options={REPORT_REASONS.map((value) => ({
          value,
          label: t(`community.report.reasons.${value}`),
        }))}
        value={reason}
        onChange={setReason}
      />
      <SubmitButton
        action={reportPost}
        label={t('community.report.send')}
        isDisabled={!reason}
        onPress={sendReport}
      />
    </>
  );
}

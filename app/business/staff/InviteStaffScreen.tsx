import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoleOptions } from '@/components/staff/RoleOptions';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { FormField } from '@/components/ui/FormField';
import { Page } from '@/components/ui/Page';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { inviteStaffContract } from '@/domain/staff/contracts';
import { invitationDetailsSchema } from '@/domain/staff/schemas';
import { useClub } from '@/hooks/business/useClub';
import { useCallable } from '@/hooks/core/useAction';
import { useZodForm } from '@/hooks/core/useZodForm';

export function InviteStaffScreen(): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { business } = useClub();
  const invite = useCallable(inviteStaffContract);
  const form = useZodForm(invitationDetailsSchema, { email: '', role: 'instructor' });
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

  const sendInvitation = form.handleSubmit(async ({ email, role }) => {
    const outcome = await invite.run({ businessId: business.id, email, role });
    if (!outcome.ok) return;
    showToast(t('staff.invite.sent', { email }));
    allowExit();
    closeScreen();
  });

  const footer = (
    <SubmitButton action={invite} label={t('staff.invite.send')} onPress={sendInvitation} />
  );

  return (
    <Page title={t('staff.invite.title')} actions={null} footer={footer}>
      <FormField control={form.control} name="email">
        {(field) => (
          <TextField
            {...field}
            label={t('staff.invite.email')}
            hint={t('staff.invite.hint')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </FormField>
      <FieldFrame label={t('staff.role')}>
        <FormField control={form.control} name="role">
          {(field) => <RoleOptions {...field} />}
        </FormField>
      </FieldFrame>
    </Page>
  );
}

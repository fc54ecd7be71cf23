import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { FormField, type FieldBinding } from '@/components/ui/FormField';
import { IconTile } from '@/components/ui/IconTile';
import { OptionList } from '@/components/ui/OptionList';
import { Page } from '@/components/ui/Page';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { createGroupContract, groupDetailsSchema } from '@/domain/community/contracts';
import type { Group } from '@/domain/community/schemas';
import { useCallable } from '@/hooks/core/useAction';
import { useZodForm } from '@/hooks/core/useZodForm';

const VISIBILITY_CHOICES = [
  { visibility: 'public', icon: Users },
  { visibility: 'private', icon: Lock },
] as const;

function VisibilityField({ value, onChange }: FieldBinding<Group['visibility']>): ReactNode {
  const { t } = useTranslation();
  const label = t('community.groups.visibility');
  const options = VISIBILITY_CHOICES.map(({ visibility, icon }) => ({
    value: visibility,
    label: t(`community.groups.${visibility}.label`),
    description: t(`community.groups.${visibility}.description`),
    leading: <IconTile icon={icon} />,
  }));
  return (
    <FieldFrame label={label} hint={t('community.groups.visibilityHint')}>
      <OptionList label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

export function GroupCreatorScreen({ navigation }: ScreenProps<'GroupCreator'>): ReactNode {
  const { t } = useTranslation();
  const createGroup = useCallable(createGroupContract);
  const { control, handleSubmit, formState } = useZodForm(groupDetailsSchema, {
    name: '',
    description: '',
    visibility: 'public',
  });
  const { allowExit } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async (details) => {
    const outcome = await createGroup.run(details);
    if (!outcome.ok || !navigation.isFocused()) return;
    allowExit();
    navigation.replace('Group', outcome.data);
  });

  return (
    <Page
      title={t('community.groups.new')}
      actions={null}
      footer={
        <SubmitButton
          action={createGroup}
          label={t('community.groups.create')}
          onPress={submitForm}
        />
      }>
      <FormField control={control} name="name">
        {(field) => <TextField {...field} label={t('community.groups.name')} />}
      </FormField>
      <FormField control={control} name="description">
        {(field) => <TextField {...field} multiline label={t('community.groups.description')} />}
      </FormField>
      <FormField control={control} name="visibility">
        {(field) => <VisibilityField {...field} />}
      </FormField>
    </Page>
  );
}

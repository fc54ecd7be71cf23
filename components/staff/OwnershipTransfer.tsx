import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { LoadableView } from '@/components/ui/LoadableView';
import { SelectField } from '@/components/ui/SelectField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { offerOwnershipContract } from '@/domain/staff/contracts';
import { ownershipOfferCollection, type StaffMember } from '@/domain/staff/schemas';
import { combineLoadables } from '@/hooks/core/loadable';
import { useCallable } from '@/hooks/core/useAction';
import { useOptionalLiveDocument } from '@/hooks/core/useLiveData';
import { useNow } from '@/hooks/core/useNow';
import { useStaff } from '@/hooks/staff/useStaff';

function OpenOffer({ recipient }: { recipient: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const withdraw = useCallable(offerOwnershipContract);
  const { businessId, displayName: name } = recipient;
  return (
    <>
      <Banner tone="warning" icon={Clock} message={t('staff.transfer.waiting', { name })} />
      <SubmitButton
        action={withdraw}
        variant="secondary"
        label={t('staff.transfer.withdraw')}
        onPress={() => withdraw.run({ businessId, userId: null })}
      />
    </>
  );
}

function OfferForm({ candidates }: { candidates: StaffMember[] }): ReactNode {
  const { t } = useTranslation();
  const offer = useCallable(offerOwnershipContract);
  const [recipientId, setRecipientId] = useState<string>();
  const recipient = candidates.find(({ userId }) => userId === recipientId);

  async function confirmOffer({ businessId, userId, displayName }: StaffMember): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('staff.transfer.confirmTitle', { name: displayName }),
      message: t('staff.transfer.confirmMessage'),
      confirmLabel: t('staff.transfer.confirm'),
    });
    if (isConfirmed) await offer.run({ businessId, userId });
  }

  return (
    <>
      <SelectField
        label={t('staff.transfer.recipient')}
        options={candidates.map(({ userId, displayName }) => ({
          value: userId,
          label: displayName,
        }))}
        value={recipientId}
        onChange={setRecipientId}
      />
      <SubmitButton
        action={offer}
        label={t('staff.transfer.submit')}
        isDisabled={!recipient}
        onPress={() => recipient && confirmOffer(recipient)}
      />
    </>
  );
}

export function OwnershipTransfer({ businessId }: { businessId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const source = combineLoadables({
    members: useStaff(businessId),
    offer: useOptionalLiveDocument(ownershipOfferCollection, businessId),
  });

  return (
    <LoadableView source={source}>
      {({ members, offer }) => {
        const candidates = members.filter(({ role }) => role !== 'owner');
        const recipient = candidates.find(({ userId }) => userId === offer?.userId);
        if (recipient && offer && offer.expiresAt > now) return <OpenOffer recipient={recipient} />;
        if (candidates.length > 0) return <OfferForm candidates={candidates} />;
        return (
          <Banner
            message={t('staff.transfer.noCandidates')}
            action={{
              label: t('staff.transfer.invite'),
              onPress: () => navigation.navigate('InviteStaff'),
            }}
          />
        );
      }}
    </LoadableView>
  );
}

import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import type { MembershipPlan } from '@/domain/memberships/schemas';
import { useCoverageText } from '@/hooks/memberships/useCoverageText';
import { describeAllowance } from './describeMembership';

export function PlanFeatures({ plan }: { plan: MembershipPlan }): ReactNode {
  const features = [describeAllowance(plan), useCoverageText(plan.businessId, plan.coverage)];
  return (
    <View className="gap-1.5">
      {features.map((feature) => (
        <View key={feature} className="flex-row gap-2">
          <View className="pt-0.5">
            <Check size={16} color={colors.success} />
          </View>
          <Text variant="label" className="flex-1">
            {feature}
          </Text>
        </View>
      ))}
    </View>
  );
}

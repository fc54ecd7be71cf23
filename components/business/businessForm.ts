import type { UseFormReturn } from 'react-hook-form';
import type { BusinessDetails, BusinessFormValues } from '@/domain/business/details';

/** The props of each group of fields that the wizard and the profile share. */
export interface BusinessFieldsProps {
  form: UseFormReturn<BusinessFormValues, unknown, BusinessDetails>;
}

import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignedOutParams = {
  Welcome: undefined;
  Email: { intent: 'signUp' | 'signIn' };
  Code: { email: string };
};

export type SignedOutScreenProps<Name extends keyof SignedOutParams> = NativeStackScreenProps<
  SignedOutParams,
  Name
>;

import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type AuthStackParams = {
  Domain: undefined;
  Password: {domain: string; organisationName: string; email?: string};
  Sso: {domain: string; organisationName: string};
  PasswordResetRequest: {domain: string; organisationName: string; email: string};
  NewPassword: {domain: string; organisationName: string; email: string};
  MfaCode: {challengeId: string; mfaMethod: 'email' | 'totp'};
};

export type AuthScreenProps<Name extends keyof AuthStackParams> = NativeStackScreenProps<AuthStackParams, Name>;

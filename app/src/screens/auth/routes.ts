import type { FeatureRoutes } from '@/navigation/types';

import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export const authRoutes: FeatureRoutes = {
  SignIn: { component: SignInScreen, path: 'sign-in' },
  SignUp: { component: SignUpScreen, path: 'sign-up' },
  ResetPassword: { component: ResetPasswordScreen, path: 'reset-password' },
};

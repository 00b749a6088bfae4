import type { FeatureRoutes } from '@/navigation/types';

import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export const authRoutes: FeatureRoutes = {
  SignIn: { component: SignInScreen, path: 'sign-in' },
  SignUp: { component: SignUpScreen, path: 'sign-up' },
};

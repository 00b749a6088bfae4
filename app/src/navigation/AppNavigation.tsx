import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useServerLink } from '@/hooks/useServerLink';
import { useSignedIn, useSuspended } from '@/hooks/useSession';
import { useTheme } from '@/theme/useTheme';
import { linkingFor, takeAwaitedLink } from './links';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';
import { SignedInServices } from './SignedInServices';

const DOCUMENT_TITLE = { formatter: (): string => 'Social Commerce' };

export function AppNavigation(): ReactElement {
  useServerLink();
  const signedIn = useSignedIn();
  const suspended = useSuspended();
  const [ready, setReady] = useState(false);
  const { scheme, colors } = useTheme();
  const linking = useMemo(() => linkingFor(signedIn), [signedIn]);

  const theme = useMemo((): Theme => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, primary: colors.accent, background: colors.page } };
  }, [scheme, colors]);

  useEffect(() => {
    const awaited = signedIn && !suspended && ready && takeAwaitedLink();
    if (awaited) navigationRef.resetRoot(awaited);
  }, [signedIn, suspended, ready]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setReady(true)}
    >
      <RootStack standing={suspended ? 'suspended' : signedIn ? 'member' : 'visitor'} />
      {signedIn && !suspended && ready && <SignedInServices />}
    </NavigationContainer>
  );
}

import type { ReactNode } from 'react';

import { Screen, Spinner } from '@app/components';
import { useSession } from '@app/features/session';

import { useSignIn } from './hooks/useSignIn';
import { ArrivalScreen } from './screens/ArrivalScreen';
import { SignInScreen } from './screens/SignInScreen';

/** Shows its children to a signed-in member, and everyone else the way to become one. */
export function SessionGate({ children }: { children: ReactNode }) {
  const { isSignedIn, me } = useSession();
  const signIn = useSignIn();
  if (signIn.isFinishing) {
    return (
      <Screen>
        <Spinner />
      </Screen>
    );
  }
  if (!isSignedIn) return <SignInScreen {...signIn} />;
  return me?.org ? children : <ArrivalScreen />;
}

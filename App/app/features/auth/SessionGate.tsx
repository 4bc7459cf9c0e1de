import { Fragment, type ReactNode } from 'react';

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
  if (!me?.org) return <ArrivalScreen />;
  // Nothing that is open carries over to another user or firm.
  return <Fragment key={me.membership?.id}>{children}</Fragment>;
}

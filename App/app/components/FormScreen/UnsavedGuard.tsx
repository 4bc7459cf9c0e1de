import { use } from 'react';

import { dialogs } from '../Dialogs/dialogs';
import { PlacementContext } from '../Screen/placement';

const confirmDiscard = () =>
  dialogs.confirm({
    title: 'Discard changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

/** While mounted, asks before the screen is left. `unless` is checked at that moment. */
export function UnsavedGuard({ unless }: { unless?: () => boolean }) {
  const { Guard } = use(PlacementContext);
  return (
    Guard && <Guard mayLeave={async () => unless?.() || confirmDiscard()} />
  );
}

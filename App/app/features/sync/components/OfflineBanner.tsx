import { use } from 'react';

import { countOf } from '@haulbook/data';

import { useIsOnline } from '@app/api';
import { Banner, PlacementContext, useFormat } from '@app/components';
import { useAppNavigation } from '@app/navigation';

import { useQueueCounts } from '../hooks/useQueued';

/** Work that the server turned down must not wait for someone to notice an icon. */
function RefusedBanner({ count }: { count: number }) {
  const navigation = useAppNavigation();
  const onPress = () => navigation.navigate('SyncQueue');
  return (
    <Banner tone="danger" action={{ label: 'Review', onPress }}>
      {countOf(count, 'item')} couldn’t be saved.
    </Banner>
  );
}

export function OfflineBanner({ fetchedAt }: { fetchedAt?: number }) {
  const format = useFormat();
  const isOnline = useIsOnline();
  const { tab } = use(PlacementContext);
  const { waiting, refused } = useQueueCounts();
  const asOf = (at: number) =>
    format.dateTime(at).replace('Today ', '').replace('Yesterday', 'yesterday');
  return (
    <>
      {!isOnline && (
        <Banner tone="warning" icon="wifi-off" title="Offline">
          {fetchedAt ? `· as of ${asOf(fetchedAt)} ` : ''}
          {waiting ? `· ${waiting} waiting to sync` : ''}
        </Banner>
      )}
      {tab && refused > 0 && <RefusedBanner count={refused} />}
    </>
  );
}

import { MANIFEST_STATUS_LABELS, matchesSearch } from '@haulbook/data';

import { useList } from '@app/api';
import { ListScreen, Row, useFormat } from '@app/components';
import { useListFilters } from '@app/features/dock';
import { useCan } from '@app/features/session';
import { useAppNavigation } from '@app/navigation';

import { ManifestPill, ShortPill } from '../components/ManifestPill';

export function ManifestsSection() {
  const navigation = useAppNavigation();
  const format = useFormat();
  const { query, controls } = useListFilters(
    'Manifest, vehicle or vendor',
    MANIFEST_STATUS_LABELS,
  );
  const { q = '', status, branchId } = query;
  const { items, state, loadMore } = useList(
    'listManifests',
    { query },
    {
      matches: one =>
        (!status || one.status === status) &&
        (!branchId ||
          [one.originBranchId, one.destBranchId].includes(branchId)) &&
        matchesSearch([one.number, one.vehicleNo, one.vendorName].join(' '), q),
      compare: (a, b) => b.createdAt.localeCompare(a.createdAt),
    },
  );
  const add = useCan('operate') && {
    label: 'New Manifest',
    onPress: () => navigation.navigate('ManifestForm', {}),
  };

  return (
    <ListScreen
      {...controls}
      actions={[add && { ...add, icon: 'plus' }]}
      state={state}
      items={items}
      keyOf={manifest => manifest.id}
      sectionOf={manifest => format.dayOf(manifest.createdAt)}
      renderItem={manifest => (
        <Row
          mono
          title={manifest.number}
          subtitle={`${manifest.originCode} → ${manifest.destCode} · ${manifest.vehicleNo}`}
          pill={
            <>
              <ManifestPill status={manifest.status} />
              <ShortPill count={manifest.missingShipmentIds.length} />
            </>
          }
          onPress={() => navigation.push('ManifestDetail', { id: manifest.id })}
        />
      )}
      onEndReached={loadMore}
      empty={{
        icon: 'truck-outline',
        title: 'No manifests yet',
        message: 'A manifest sends final loading sheets to another branch.',
        action: add,
      }}
    />
  );
}

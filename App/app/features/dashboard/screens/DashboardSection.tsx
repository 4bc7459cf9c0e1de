import { useState } from 'react';

import { dashboardLists } from '@haulbook/data';

import { useRead } from '@app/api';
import { Columns, Filter, Screen, SearchField } from '@app/components';
import { branchLabel, useBranches } from '@app/features/branches';
import { useCan, usePreference } from '@app/features/session';
import { useAppNavigation } from '@app/navigation';

import { DayTiles } from '../components/DayTiles';
import { NeedsAttention } from '../components/NeedsAttention';
import { RecentMovement } from '../components/RecentMovement';
import { SearchResults } from '../components/SearchResults';

const REFRESH_MS = 30_000;

export function DashboardSection() {
  const navigation = useAppNavigation();
  const [q, setQ] = useState('');
  const [branchId, setBranchId] = usePreference<string>('dashboardBranch');
  const { branches } = useBranches();
  const { data: dashboard, state } = useRead(
    'getDashboard',
    { query: { branchId } },
    { pollMs: REFRESH_MS },
  );
  const figures = dashboard && {
    dashboard,
    lists: dashboardLists(dashboard.today, branchId),
  };
  const searchHint = useCan('readBilling')
    ? 'Waybill, invoice, manifest or party'
    : 'Waybill, manifest or party';

  return (
    <Screen
      left={
        <Filter
          inBar
          label="Branch"
          all="All branches"
          options={branches.map(branch => ({
            value: branch.id,
            label: branchLabel(branch),
          }))}
          value={branchId}
          onChange={setBranchId}
        />
      }
      actions={[
        useCan('operate') && {
          label: 'New Booking',
          icon: 'plus',
          onPress: () => navigation.navigate('BookingForm', {}),
        },
      ]}
      state={state}
    >
      {figures && <SearchField placeholder={searchHint} onSearch={setQ} />}
      {figures && q ? <SearchResults q={q} /> : null}
      {figures && !q && (
        <>
          <DayTiles {...figures} />
          <Columns>
            <NeedsAttention {...figures} />
            <RecentMovement {...figures} />
          </Columns>
        </>
      )}
    </Screen>
  );
}

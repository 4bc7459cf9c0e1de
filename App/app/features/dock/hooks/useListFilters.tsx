import { useState } from 'react';

import { Filter, optionsOf } from '@app/components';
import { useBranches } from '@app/features/branches';

/** The search, status and branch that narrow a list, and its controls for them. */
export function useListFilters<Status extends string>(
  placeholder: string,
  statusLabels: Record<Status, string>,
) {
  const [q, setQ] = useState('');
  const [status, setStatus] = useState<Status>();
  const [branchId, setBranchId] = useState<string>();
  const { branches } = useBranches();
  const filters = (
    <>
      {branches.length > 1 && (
        <Filter
          label="Branch"
          all="All branches"
          options={branches.map(({ id, code }) => ({ value: id, label: code }))}
          value={branchId}
          onChange={setBranchId}
        />
      )}
      <Filter
        label="Status"
        all="All statuses"
        options={optionsOf(statusLabels)}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  return {
    query: { q: q || undefined, status, branchId },
    controls: {
      search: { placeholder, onSearch: setQ },
      filters,
      filtered: Boolean(status ?? branchId),
    },
  };
}

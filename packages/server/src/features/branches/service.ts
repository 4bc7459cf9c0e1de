import { type BranchInput, conflict } from '@haulbook/data';

import { newId, type Store } from '../../db';

import { toBranch } from './queries';

async function checkCode(store: Store, code: string, ownId?: string) {
  const branches = await store
    .from('branches')
    .select(['id', 'code'])
    .execute();
  if (branches.some(other => other.id !== ownId && other.code === code)) {
    throw conflict('BRANCH_CODE_TAKEN', `Another branch has the code ${code}`);
  }
}

export async function createBranch(store: Store, input: BranchInput) {
  await checkCode(store, input.code);
  const row = { id: newId(), ...input };
  await store.insert('branches', row);
  return toBranch(store, row);
}

export async function updateBranch(
  store: Store,
  id: string,
  changes: Partial<BranchInput>,
) {
  const row = await store.get('branches', id, 'Branch');
  if (changes.code) await checkCode(store, changes.code, id);
  return toBranch(store, await store.patch('branches', row, changes));
}

import { branchLabel, useBranches } from '@app/features/branches';

/** For the subtitle of a list that was opened for one branch. */
export function useBranchName(id: string | undefined) {
  const branch = useBranches().branchOf(id);
  return branch && branchLabel(branch);
}

import { useRead } from '@app/api';
import { Screen } from '@app/components';
import { useCan } from '@app/features/session';
import type { ScreenProps } from '@app/navigation';

import { OpenSheet } from '../components/OpenSheet';
import { SheetContents } from '../components/SheetContents';

export function LoadingSheetScreen({ route }: ScreenProps<'LoadingSheet'>) {
  const { id } = route.params;
  const { data: checklist, state } = useRead('getSheetChecklist', { id });
  const mayOperate = useCan('operate');
  if (!checklist) return <Screen title="Loading sheet" state={state} />;
  const Sheet =
    mayOperate && checklist.sheet.status === 'OPEN' ? OpenSheet : SheetContents;
  return <Sheet key={id} checklist={checklist} state={state} />;
}

import type { Checklist, ChecklistItem } from '@haulbook/data';

/** One tap or scan, or "Select all". */
export interface Tick {
  items: ChecklistItem[];
  on: boolean;
}

export interface SentTick extends Tick {
  key: number;
  /** The sheet's revision once this was saved. */
  revision?: number;
}

/** The ticks that the checklist doesn't show yet, because it was read before them. */
export const newerThan = (ticks: SentTick[], revision: number) =>
  ticks.filter(tick => (tick.revision ?? Infinity) > revision);

/** The checklist as the loader sees it: the last one read, with their ticks laid over it. */
export function applyTicks({ sheet, items }: Checklist, ticks: SentTick[]) {
  const known = new Map(items.map(item => [item.id, item]));
  const tickedIds = new Set(sheet.shipmentIds);
  for (const tick of newerThan(ticks, sheet.revision)) {
    for (const item of tick.items) {
      if (!known.has(item.id)) known.set(item.id, item);
      if (tick.on) tickedIds.add(item.id);
      else tickedIds.delete(item.id);
    }
  }
  return { items: [...known.values()], tickedIds };
}

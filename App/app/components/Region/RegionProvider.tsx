import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { type Region, todayIn } from '@haulbook/data';

import { createFormat } from './format';

const MIDNIGHT_CHECK_MS = 15_000;
/** Before there is an organisation. */
const NO_REGION: Region = { country: 'US', currency: 'USD', timeZone: 'UTC' };

const FormatContext = createContext(
  createFormat(NO_REGION, todayIn(NO_REGION.timeZone, new Date())),
);

/** The organisation's region, its `today`, and its way of writing figures and times. */
export const useFormat = () => use(FormatContext);

export function RegionProvider({
  region,
  children,
}: {
  region: Region | null | undefined;
  children: ReactNode;
}) {
  const { country, currency, timeZone } = region ?? NO_REGION;
  const [now, setNow] = useState(() => new Date());
  const today = todayIn(timeZone, now);

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), MIDNIGHT_CHECK_MS);
    return () => clearInterval(timer);
  }, []);

  const format = useMemo(
    () => createFormat({ country, currency, timeZone }, today),
    [country, currency, timeZone, today],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
}

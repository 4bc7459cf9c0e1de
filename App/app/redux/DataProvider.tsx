import { type ReactNode, useEffect, useState } from 'react';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Provider } from 'react-redux';

import { RegionProvider, ScreenSlots } from '@app/components';
import { SyncContext, syncSlots } from '@app/features/sync';

import { useAppSelector } from './hooks';
import { type Services, startServices } from './services';

const NO_SLOTS = {};

function ForOrganisation({ children }: { children: ReactNode }) {
  const org = useAppSelector(state => state.session.me?.org);
  return (
    <RegionProvider region={org}>
      <ScreenSlots value={org ? syncSlots : NO_SLOTS}>{children}</ScreenSlots>
    </RegionProvider>
  );
}

/** Gives everything under it the session, the cache and the queue. */
export function DataProvider({ children }: { children: ReactNode }) {
  const [services, setServices] = useState<Services>();
  useEffect(() => {
    const starting = startServices(AsyncStorage);
    starting.then(setServices);
    return () => {
      void starting.then(({ stop }) => stop());
    };
  }, []);

  if (!services) return null;
  return (
    <Provider store={services.store}>
      <SyncContext value={services.sync}>
        <ForOrganisation>{children}</ForOrganisation>
      </SyncContext>
    </Provider>
  );
}

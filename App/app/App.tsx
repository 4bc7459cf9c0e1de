import { KitProvider } from '@app/components';
import { SessionGate } from '@app/features/auth';
import { usePermissions } from '@app/features/session';
import { AppNavigator } from '@app/navigation/AppNavigator';
import { DataProvider } from '@app/redux/DataProvider';

function Screens() {
  return <AppNavigator can={usePermissions()} />;
}

export function App() {
  return (
    <DataProvider>
      <KitProvider>
        <SessionGate>
          <Screens />
        </SessionGate>
      </KitProvider>
    </DataProvider>
  );
}

import { KitProvider } from '@app/components';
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
        <Screens />
      </KitProvider>
    </DataProvider>
  );
}

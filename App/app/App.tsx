import { KitProvider } from '@app/components';
import { AppNavigator } from '@app/navigation/AppNavigator';

export function App() {
  return (
    <KitProvider>
      <AppNavigator can={() => true} />
    </KitProvider>
  );
}

import '../web/page.css';

import type { Preview } from '@storybook/react-native-web-vite';

import {
  KitProvider,
  PlacementContext,
  RegionProvider,
  Screen,
} from '@app/components';

const region = { country: 'IN', currency: 'INR', timeZone: 'Asia/Kolkata' };
const page = { display: 'flex', height: '100vh' };

export default {
  parameters: { layout: 'fullscreen' },
  decorators: [
    // A story of a whole screen gives its `placement`. Any other is drawn on a blank screen.
    (Story, { parameters: { placement }, title }) => (
      <div style={page}>
        <KitProvider>
          <RegionProvider region={region}>
            <PlacementContext value={placement ?? {}}>
              {placement ? (
                <Story />
              ) : (
                <Screen title={title}>
                  <Story />
                </Screen>
              )}
            </PlacementContext>
          </RegionProvider>
        </KitProvider>
      </div>
    ),
  ],
} satisfies Preview;

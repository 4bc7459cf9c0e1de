import type { StorybookConfig } from '@storybook/react-native-web-vite';

export default {
  stories: ['../app/**/*.stories.tsx'],
  framework: '@storybook/react-native-web-vite',
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
} satisfies StorybookConfig;

export { SettingsSection } from './screens/SettingsSection';

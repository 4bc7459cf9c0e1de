export { DashboardSection } from './screens/DashboardSection';

export { BusinessTabsLayout as default } from '@/screens/layouts/BusinessTabsLayout';

export { TabsLayout as default } from '@/application/tabs-layout';

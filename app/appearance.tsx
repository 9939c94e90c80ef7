export { ColorSchemeScreen as default } from '@/components/settings/ColorSchemeScreen';

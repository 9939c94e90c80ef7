export { CategoryScreen as default } from '@/components/collection/CategoryScreen';

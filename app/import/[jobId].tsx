export { ImportSelectionScreen as default } from '@/components/imports/ImportSelectionScreen';

export { ProcessingScreen as default } from '@/features/processing/components/processing-screen';

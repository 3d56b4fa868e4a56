export { ReportQueueScreen as default } from '@/features/reporting/ReportQueueScreen';

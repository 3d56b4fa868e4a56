export { ReportScreen as default } from '@/features/reporting/ReportScreen';

import { DialogProvider } from '@/components/overlays/DialogProvider';

import { ReportSheet } from './components/ReportSheet';

export function ReportScreen() {
  // The route is a modal, so it presents its own discard confirmation.
  return (
    <DialogProvider>
      <ReportSheet />
    </DialogProvider>
  );
}

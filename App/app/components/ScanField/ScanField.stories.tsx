import { dialogs, ScanField } from '..';

export default { title: 'ScanField' };

export const Scan = () => <ScanField onScan={dialogs.toast} />;

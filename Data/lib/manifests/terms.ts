export const MANIFEST_STATUSES = ['DRAFT', 'DISPATCHED', 'RECEIVED'] as const;
export type ManifestStatus = (typeof MANIFEST_STATUSES)[number];

export const MANIFEST_STATUS_LABELS: Record<ManifestStatus, string> = {
  DRAFT: 'Draft',
  DISPATCHED: 'Dispatched',
  RECEIVED: 'Received',
};

export const manifestNumber = (serial: number) =>
  `MF${String(serial).padStart(6, '0')}`;

export const MANIFEST_STATUSES = ['DRAFT', 'DISPATCHED', 'RECEIVED'] as const;
export type ManifestStatus = (typeof MANIFEST_STATUSES)[number];

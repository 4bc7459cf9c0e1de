import { MANIFEST_STATUS_LABELS, type ManifestStatus } from '@haulbook/data';

import { Pill } from '@app/components';
import type { Tone } from '@app/theme';

const TONES: Record<ManifestStatus, Tone> = {
  DRAFT: 'neutral',
  DISPATCHED: 'transit',
  RECEIVED: 'success',
};

export const ManifestPill = ({ status }: { status: ManifestStatus }) => (
  <Pill label={MANIFEST_STATUS_LABELS[status]} tone={TONES[status]} />
);

export const ShortPill = ({ count }: { count: number }) =>
  count > 0 && <Pill label={`${count} short`} tone="danger" />;

import { Row } from '../Group/Row';
import { type Ink, Text } from '../Text/Text';

interface Props {
  title: string;
  /** When, where and who. */
  detail: string;
  note?: string | null;
  /** The latest event. */
  current?: boolean;
  tone?: Ink;
  dimmed?: boolean;
}

export function TimelineRow({
  title,
  detail,
  note,
  current,
  tone,
  dimmed,
}: Props) {
  return (
    <Row
      icon={current ? 'record-circle' : 'circle-medium'}
      iconTone={tone ?? (current ? 'accent' : 'muted')}
      title={title}
      subtitle={detail}
      dimmed={dimmed}
    >
      {note ? <Text variant="callout">{note}</Text> : null}
    </Row>
  );
}

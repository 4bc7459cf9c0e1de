import { Banner, ScanField } from '@app/components';
import type { Tone } from '@app/theme';

export interface ScanAnswer {
  tone: Tone;
  text: string;
}

interface Props {
  onScan: (code: string) => unknown;
  /** What became of the last scan. */
  answer: ScanAnswer | undefined;
}

export function ScanPanel({ onScan, answer }: Props) {
  return (
    <>
      <ScanField onScan={onScan} />
      {answer && <Banner tone={answer.tone}>{answer.text}</Banner>}
    </>
  );
}

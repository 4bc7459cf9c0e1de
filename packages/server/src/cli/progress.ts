import type { OnProgress } from '../db/sqlite-file';

/** One line that counts up on a terminal, and a line for each tenth in a log. */
export function showProgress(task: string): OnProgress {
  const { stderr } = process;
  const step = stderr.isTTY ? 1 : 10;
  let shown = 0;
  return (done, total) => {
    const percent = Math.floor((100 * done) / total / step) * step;
    if (percent <= shown) return;
    shown = percent;
    const end = stderr.isTTY && percent < 100 ? '\r' : '\n';
    stderr.write(`${task}: ${percent}%${end}`);
  };
}

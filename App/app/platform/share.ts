import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type { Download, DownloadRequest } from './share.types';

const PROGRESS_EVERY_MS = 1000;

export async function download({
  url,
  headers,
  fileName,
  type,
  signal,
  onProgress,
}: DownloadRequest): Promise<Download> {
  // Android lets react-native-share hand over files from the cache folder only.
  const path = `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
  const task = BlobUtil.config({ path }).fetch('GET', url, headers);
  task.progress({ interval: PROGRESS_EVERY_MS }, onProgress);
  signal.addEventListener('abort', () => task.cancel());
  const answer = (await task).info();

  const [, answeredType = ''] =
    Object.entries<string>(answer.headers).find(
      ([header]) => header.toLowerCase() === 'content-type',
    ) ?? [];
  // An error's body is saved at the path too, and must not be shared as the file.
  if (answer.status !== 200 || !answeredType.startsWith(type)) {
    const text = await BlobUtil.fs.readFile(path, 'utf8');
    await BlobUtil.fs.unlink(path);
    return { text };
  }
  return {
    async share() {
      await Share.open({ url: `file://${path}`, type, failOnCancel: false });
    },
  };
}

/** Resolves with whether the link was copied, which the caller should then say. */
export async function shareLink(url: string) {
  await Share.open({ message: url, failOnCancel: false });
  return { wasCopied: false };
}

import type { Download, DownloadRequest } from './share.types';

const KEPT_FOR_THE_DOWNLOAD_MS = 60_000;

export async function download({
  url,
  headers,
  fileName,
  type,
  signal,
  onProgress,
}: DownloadRequest): Promise<Download> {
  const response = await fetch(url, { headers, signal });
  if (!response.ok || !response.headers.get('content-type')?.startsWith(type)) {
    return { text: await response.text() };
  }
  const watched = new TransformStream({
    transform(chunk, output) {
      onProgress();
      output.enqueue(chunk);
    },
  });
  const file = await new Response(response.body?.pipeThrough(watched), {
    headers: { 'content-type': type },
  }).blob();
  return {
    async share() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(file);
      link.download = fileName;
      link.click();
      setTimeout(
        () => URL.revokeObjectURL(link.href),
        KEPT_FOR_THE_DOWNLOAD_MS,
      );
    },
  };
}

export async function shareLink(url: string) {
  // Browsers offer no clipboard to a page served over plain HTTP.
  if (!window.isSecureContext) throw new Error(`Copy this link: ${url}`);
  await navigator.clipboard.writeText(url);
  return { wasCopied: true };
}

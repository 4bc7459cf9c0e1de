export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  /** The media type that a good answer has. */
  type: string;
  signal: AbortSignal;
  onProgress: () => void;
}

/** The file, ready to hand over, or else the text that came in its place. */
export type Download = { share: () => Promise<void> } | { text: string };

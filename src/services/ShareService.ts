export interface SharedFile {
  /** Absolute path inside `FileService.cacheDirectory`. */
  path: string;
  mimeType: 'video/mp4' | 'application/zip';
}

export interface ShareService {
  /** Opens the share sheet. The receiving app may still read the file after this resolves. */
  shareFile(file: SharedFile): Promise<'shared' | 'dismissed'>;
}

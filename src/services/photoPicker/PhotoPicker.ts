export type PhotoSource = 'camera' | 'library';

/** A JPEG without metadata whose long edge is at most `IMAGE_LONG_EDGE`. */
export interface PreparedPhoto {
  uri: string;
  file: Blob;
}

export interface PhotoPicker {
  /** Reads the permission states without prompting. */
  getDeniedSources(): Promise<PhotoSource[]>;
  /** Prompts for permission if the source needs it. Resolves to null when the user cancels or denies it. */
  pickPhoto(source: PhotoSource): Promise<PreparedPhoto | null>;
  /** Returns the photo that the user picked while Android had destroyed the app's activity. */
  getPendingPhoto(): Promise<PreparedPhoto | null>;
  openSystemSettings(): Promise<void>;
}

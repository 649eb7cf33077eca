/** A local copy inside `FileSystem.cacheDirectory`, which the caller removes. */
interface PickedFile {
  path: string;
  name: string | null;
}

export type PickResult =
  | {outcome: 'picked'; file: PickedFile}
  | {outcome: 'cancelled'}
  | {outcome: 'permission_denied'}
  | {outcome: 'unavailable'};

/** Pickers report no media type, because theirs is unreliable: detect it from the bytes. */
export interface FilePickers {
  pickFile(mimeTypes: readonly string[]): Promise<PickResult>;
  pickPhoto(): Promise<PickResult>;
  takePhoto(): Promise<PickResult>;
}

/** Pixel dimensions after the EXIF orientation is applied. */
export interface ImageSize {
  width: number;
  height: number;
}

interface ImageConversion extends ImageSize {
  mime: 'image/jpeg' | 'image/png';
  /** JPEG quality from 0 to 1. */
  quality: number;
}

export interface ImageProcessor {
  getImageSize(path: string): Promise<ImageSize>;
  /** Writes an upright copy inside `FileSystem.cacheDirectory` and resolves to its path. */
  convertImage(path: string, conversion: ImageConversion): Promise<string>;
}

/** `path` must be inside `FileSystem.cacheDirectory`; the recipient sees its file name. */
export interface SharedFile {
  path: string;
  mime: string;
}

export interface Sharing {
  /** Opens the share sheet. Resolves when the user dismisses it, too. */
  shareFile(file: SharedFile): Promise<void>;
  /** Opens the system viewer. Resolves to false when no installed app handles `file.mime`. */
  openInSystemViewer(file: SharedFile): Promise<boolean>;
}

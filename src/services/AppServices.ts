import type {FileSharing} from './fileSharing/FileSharing';

/** The dependencies that have more than one implementation. The entry point constructs them. */
export interface AppServices {
  fileSharing: FileSharing;
}

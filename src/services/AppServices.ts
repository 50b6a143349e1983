import type {FileSharing} from './fileSharing/FileSharing';
import type {GalleryApi} from './gallery/GalleryApi';
import type {NetworkMonitor} from './network/NetworkMonitor';
import type {PhotoPicker} from './photoPicker/PhotoPicker';

/** The dependencies that have more than one implementation. The entry point constructs them. */
export interface AppServices {
  fileSharing: FileSharing;
  /** null in a build without a gallery address. */
  galleryApi: GalleryApi | null;
  networkMonitor: NetworkMonitor;
  photoPicker: PhotoPicker;
}

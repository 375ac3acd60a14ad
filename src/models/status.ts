import type { MediaFile } from './media';

/** Whether one is saved is looked up by `originHash`, so that a save redraws a single tile. */
export interface StatusItem extends MediaFile {
  folderUri: string;
  originHash: string;
}

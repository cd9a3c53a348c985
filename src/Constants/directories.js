/** Android's share sheet may read only this directory; see share_download_paths.xml. */
export const EXPORT_DIRECTORY = 'exports';
export const DATABASE_DIRECTORY = 'databases';

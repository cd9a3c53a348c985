/** Android's share sheet may read only this directory; see share_download_paths.xml. */
export const EXPORT_DIRECTORY = 'exports';
/** Its absence marks a new install on iOS, so nothing may create it before the first read of the keychain. */
export const DATABASE_DIRECTORY = 'databases';

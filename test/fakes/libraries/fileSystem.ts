export { DownloadTask } from './downloadTask';
export { Directory, File, FileMode, Paths } from './paths';

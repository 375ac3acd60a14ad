import type { Ports } from '@/ports';
import type { ConnectionService } from '../connection';
import type { HistoryService } from '../history';
import type { LibraryService } from '../library';
import type { ProbeLink } from '../links/probe';
import type { SettingsService } from '../settings/types';
import type { Jobs } from './jobs';
import type { PartFiles } from './partFiles';
import type { Space } from './space';

export interface DownloadDeps {
  ports: Pick<Ports, 'keyValue' | 'files' | 'http' | 'transfer' | 'shell' | 'clock'>;
  settings: Pick<SettingsService, 'store'>;
  connection: ConnectionService;
  library: Pick<LibraryService, 'saveDownload'>;
  history: Pick<HistoryService, 'store' | 'load' | 'record'>;
  probe: ProbeLink;
}

export interface DownloadContext extends DownloadDeps {
  jobs: Jobs;
  parts: PartFiles;
  space: Space;
}

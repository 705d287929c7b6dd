import type { Services } from '@/services/Services';
import type { FileReferences } from './fileReferences';
import type { RecordStore } from './recordStore';

export interface StoreDependencies {
  services: Services;
  records: RecordStore;
  files: FileReferences;
}

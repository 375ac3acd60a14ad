import * as v from 'valibot';
import { createDatabase } from '@/database';
import { grantedFolderSchema, settingsSchema } from '@/models/settings';
import type { Ports } from '@/ports';
import { createSettingsState } from '@/stores/settings';
import type { SettingsService } from './types';

export type { SettingsService } from './types';

// Each setting is a record, stored only once it is changed, so a default never replaces a choice.
const settingSchema = v.object({ id: v.string(), value: v.unknown() });
type Setting = v.InferOutput<typeof settingSchema>;

const FIELD_SCHEMAS = new Map<string, v.GenericSchema>(Object.entries(settingsSchema.entries));

function withoutBadFolders({ id, value }: Setting): Setting {
  return id === 'folders' && Array.isArray(value)
    ? { id, value: value.filter((folder) => v.is(grantedFolderSchema, folder)) }
    : { id, value };
}

function isUnderstood({ id, value }: Setting): boolean {
  const schema = FIELD_SCHEMAS.get(id);
  return schema !== undefined && v.is(schema, value);
}

export function createSettingsService({
  ports,
}: {
  ports: Pick<Ports, 'keyValue' | 'shell'>;
}): SettingsService {
  const store = createSettingsState();
  // Every change of this run. All are written each time, which makes up for a failed write.
  const changed = new Map<string, Setting>();

  const settings = createDatabase(ports).collection({
    name: 'settings',
    schema: settingSchema,
    perPage: 64,
    onRead(records) {
      const fields = records
        .map(withoutBadFolders)
        .filter((setting) => isUnderstood(setting) && !changed.has(setting.id));
      store.setState(Object.fromEntries(fields.map(({ id, value }) => [id, value])));
    },
  });

  return {
    store,
    load: () => settings.read(),
    update(change) {
      const fields = Object.entries(change).filter(([, value]) => value !== undefined);
      for (const [id, value] of fields) changed.set(id, { id, value });
      store.setState(Object.fromEntries(fields));
      return settings.write({ put: [...changed.values()] });
    },
  };
}

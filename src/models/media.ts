import * as v from 'valibot';

export const mediaKindSchema = v.picklist(['image', 'video']);
export type MediaKind = v.InferOutput<typeof mediaKindSchema>;

export const sourceSchema = v.picklist(['messaging', 'networkA', 'networkB', 'web']);
export type Source = v.InferOutput<typeof sourceSchema>;
export type Platform = Extract<Source, 'networkA' | 'networkB'>;

/** What a status and a saved file have in common: enough to show or share either. */
export interface MediaFile {
  uri: string;
  name: string;
  kind: MediaKind;
  size: number;
  modifiedAt: number;
}

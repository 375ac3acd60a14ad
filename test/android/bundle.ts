import fs from 'node:fs';
import path from 'node:path';
import { BUILD, runExpo } from './expo';

export interface AndroidBundle {
  /** The Hermes bytecode that a release build carries. */
  bytecode: Buffer;
  /** Every file compiled into it, by its path from the project's root. */
  sources: Map<string, string>;
  /** The extension of each font or picture beside it. */
  assetTypes: string[];
}

export async function buildAndroidBundle(): Promise<AndroidBundle> {
  const output = path.join(BUILD, 'android');
  await runExpo('cli', ['export', '-p', 'android', '--source-maps', '--output-dir', output]);

  const read = (file: string) => fs.readFileSync(path.join(output, file));
  const { bundle, assets } = JSON.parse(String(read('metadata.json'))).fileMetadata.android;
  const map = JSON.parse(String(read(`${bundle}.map`)));
  return {
    bytecode: read(bundle),
    sources: new Map(
      map.sources.map((file: string, index: number) => [
        file.replace(/^\//, ''),
        map.sourcesContent[index],
      ]),
    ),
    assetTypes: assets.map(({ ext }: { ext: string }) => ext),
  };
}

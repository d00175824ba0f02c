import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { Scene } from './Scene';

const SCENES_URL = new URL('./scenes/', import.meta.url);

export interface SceneFile {
  name: string;
  scenes: Scene[];
}

async function listSceneFileNames(): Promise<string[]> {
  return (await readdir(SCENES_URL)).map((fileName) => path.parse(fileName).name);
}

/** `filter` is `<file>` or `<file>/<scene>`. */
async function loadSceneFile(filter: string, fileNames: string[]): Promise<SceneFile> {
  const [name = '', sceneName] = filter.split('/');
  if (!fileNames.includes(name)) {
    throw new Error(`No scene file has name=${name}. Choose from: ${fileNames.join(', ')}`);
  }

  const sceneModule: { scenes: Scene[] } = await import(new URL(`${name}.ts`, SCENES_URL).href);
  const scenes = sceneModule.scenes.filter((scene) => !sceneName || scene.name === sceneName);
  if (scenes.length === 0) {
    throw new Error(`No scene matches filter=${filter}`);
  }
  return { name, scenes };
}

/** Returns one entry for each file that `filters` name. With no filters, loads every file. */
export async function loadSceneFiles(filters: string[]): Promise<SceneFile[]> {
  const fileNames = await listSceneFileNames();
  const effectiveFilters = filters.length > 0 ? filters : fileNames;

  const scenesByFile = new Map<string, Scene[]>();
  for (const filter of effectiveFilters) {
    const { name, scenes } = await loadSceneFile(filter, fileNames);
    scenesByFile.set(name, [...(scenesByFile.get(name) ?? []), ...scenes]);
  }

  return [...scenesByFile].map(([name, scenes]) => ({ name, scenes: [...new Set(scenes)] }));
}

import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Shots } from './Shot';

/** Returns the shots of every file in `shots/`. */
export function loadShots(): Shots {
  const directory = path.join(__dirname, 'shots');
  return Object.assign(
    {},
    ...readdirSync(directory).map(
      name => require(path.join(directory, name)).SHOTS,
    ),
  );
}

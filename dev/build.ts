import path from 'node:path';
import {buildProduction} from './buildProduction';
import {PROJECT_DIRECTORY} from './sourcePaths';

await buildProduction(path.join(PROJECT_DIRECTORY, 'dist'));
console.log('Built dist/. Start it with `npm run serve`.');

import {register} from 'tsx/esm/api';

// A worker thread does not inherit the TypeScript loader of its parent.
register();
export default (await import('../backend/src/workers/worker.ts')).default;

import { workerData } from 'node:worker_threads';
import { openEncoders } from './encoders/open';
import head from './head.json';
import type { WorkerSettings } from './pool';
import { createRecogniser } from './recogniser';

const { modelDir, threads } = workerData as WorkerSettings;

export default createRecogniser(await openEncoders(modelDir, threads), head);

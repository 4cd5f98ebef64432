import { workerData } from 'node:worker_threads';
import { openEncoders } from './model/encoders/open';
import head from './head.json';
import type { WorkerSettings } from './pool';
import { createRecognizer } from './recognizer';

const { modelDir, threads } = workerData as WorkerSettings;

export default createRecognizer(await openEncoders(modelDir, threads), head);

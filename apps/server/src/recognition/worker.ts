import { workerData } from 'node:worker_threads';
import storedHead from './head.json';
import { loadHead } from './head';
import { openEncoder } from './model/encoder';
import type { WorkerSettings } from './pool';
import { createRecognizer } from './recognizer';

const { modelDir, threads } = workerData as WorkerSettings;

export default createRecognizer(loadHead(storedHead), await openEncoder(modelDir, threads));

import AsyncStorage from '@react-native-async-storage/async-storage';

import { notifier } from '@/lib/notifier';
import { photoStore } from '@/lib/photoStore';
import { httpRecognizer } from '@/lib/recognizer/httpRecognizer';
import { createStorageRepository } from '@/lib/repository/storageRepository';

/** The outside things that the store acts on. Tests put in-memory versions here. */
export const services = {
  repository: createStorageRepository(AsyncStorage),
  photos: photoStore,
  notifier,
  recognizer: httpRecognizer,
};

import { Directory, File, Paths } from 'expo-file-system';

// The native halves of expo-image-picker, expo-image-manipulator and expo-image's loader, after
// their Android and iOS source. Their JavaScript halves run for real. A "photo" is a file that holds
// its size and subject as JSON.

export interface Shot {
  width?: number;
  height?: number;
  subject?: string;
  isAnimated?: boolean;
}

let written = 0;

function cacheFile(folderName: string, subject?: string) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  const file = new File(folder, `${subject}-${written++}.jpg`);
  file.create();
  return file;
}

function writeToCache(folderName: string, content: Shot) {
  const file = cacheFile(folderName, content.subject);
  file.write(JSON.stringify(content));
  return file.uri;
}

export const cachedFiles = () =>
  Paths.cache.list().flatMap((folder) => (folder as Directory).list().map(({ uri }) => uri));

const aShot = (shot: Shot) => ({ width: 4032, height: 3024, subject: 'dog', ...shot });

/** The picker's answer. Its own width and height are 0, as they can be on Android. */
export const picked = (shot: Shot = {}) => ({
  canceled: false,
  assets: [{ uri: writeToCache('ImagePicker', aShot(shot)), width: 0, height: 0 }],
});

export const picker = {
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  /** Held in memory, so a killed process has none. */
  getPendingResultAsync: async () => null,
};

export function setPermission(granted: boolean) {
  for (const [name, call] of Object.entries(picker)) {
    if (name.includes('Permissions')) call.mockResolvedValue({ granted });
  }
}

function workingPicker() {
  picker.launchCameraAsync.mockImplementation(async () => picked());
  picker.launchImageLibraryAsync.mockImplementation(async () => picked());
}

/** What Android's camera leaves when the process is killed behind it. With no shot, it was cancelled. */
export function leaveCameraFile(shot?: Shot) {
  const file = cacheFile('ImagePicker', shot?.subject);
  if (shot) file.write(JSON.stringify(aShot(shot)));
  return file;
}

/**
 * The next camera call never hears back, as when only the activity is destroyed, and later calls
 * are answered "cancelled". Returns the reload that ends this, and deletes the camera's file.
 */
export function loseActivityBehindCamera(shot: Shot) {
  let tearDown!: () => void;
  picker.launchCameraAsync.mockImplementation(() => {
    const file = leaveCameraFile(shot);
    for (const launch of [picker.launchCameraAsync, picker.launchImageLibraryAsync])
      launch.mockResolvedValue({ canceled: true, assets: null });
    return new Promise((_, reject) => {
      tearDown = () => {
        if (file.exists) file.delete();
        workingPicker();
        reject(new Error('The module was destroyed'));
      };
    });
  });
  return () => tearDown();
}

export const unreleased = new Set<object>();
/** The megapixels of each decode. */
export const decodes: number[] = [];

export function resetPicker() {
  Object.values(picker).forEach((call) => call.mockReset?.());
  setPermission(true);
  workingPicker();
  decodes.length = 0;
  Paths.cache.list().forEach((folder) => folder.delete());
}

function shared<T extends object>(object: T) {
  unreleased.add(object);
  return Object.assign(object, { release: () => unreleased.delete(object) });
}

function decode(uri: string, maxWidth = Infinity, maxHeight = Infinity) {
  const shot = JSON.parse(new File(uri).textSync());
  if (!shot.width) throw new Error('Could not load the image');
  const scale = Math.min(1, maxWidth / shot.width, maxHeight / shot.height);
  const [width, height] = [Math.round(shot.width * scale), Math.round(shot.height * scale)];
  decodes.push((width * height) / 1e6);
  return { ...shot, width, height };
}

export const imageLoader = {
  Image: jest.fn(),
  async loadAsync({ uri }: { uri: string }, { maxWidth, maxHeight }: any = {}) {
    const shot = decode(uri, maxWidth, maxHeight);
    writeToCache('ImageDiskCache', shot);
    return shared(shot);
  },
  async clearDiskCache() {
    const folder = new Directory(Paths.cache, 'ImageDiskCache');
    if (folder.exists) folder.delete();
  },
};

export const manipulator = {
  manipulate(source: string | Shot) {
    if (typeof source !== 'string' && source.isAnimated)
      throw new Error('The drawable cannot be converted to a bitmap');
    let shot = typeof source === 'string' ? decode(source) : { ...source };
    const context = shared({
      crop(crop: any) {
        if (crop.originX + crop.width > shot.width || crop.originY + crop.height > shot.height)
          throw new Error('Invalid crop');
        shot = { ...shot, crop, width: crop.width, height: crop.height };
        return context;
      },
      resize(size: Shot) {
        shot = { ...shot, ...size };
        return context;
      },
      async renderAsync() {
        const rendered = shot;
        const saveAsync = async (options: object) => ({
          uri: writeToCache('ImageManipulator', { ...rendered, ...options }),
        });
        return shared({ ...rendered, saveAsync });
      },
    });
    return context;
  },
};

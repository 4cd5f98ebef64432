import { Directory, File, Paths } from 'expo-file-system';

// The native halves of expo-image-picker and expo-image-manipulator. Their JavaScript halves run
// for real. A "photo" is a file that holds its size and subject as JSON.

export interface Shot {
  width?: number;
  height?: number;
  subject?: string;
}

let written = 0;

function writeToCache(folderName: string, content: object) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  const file = new File(folder, `${(content as Shot).subject}-${written++}.jpg`);
  file.write(JSON.stringify(content));
  return file.uri;
}

export const cachedFiles = () =>
  Paths.cache.list().flatMap((folder) => (folder as Directory).list().map(({ uri }) => uri));

/** The picker's answer. Its own width and height are 0, as they can be on Android. */
export const picked = (shot: Shot = {}) => ({
  canceled: false,
  assets: [
    {
      uri: writeToCache('ImagePicker', { width: 4032, height: 3024, subject: 'dog', ...shot }),
      width: 0,
      height: 0,
    },
  ],
});

export const picker = {
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
};

export function setPermission(granted: boolean) {
  for (const [name, call] of Object.entries(picker)) {
    if (name.includes('Permissions')) call.mockResolvedValue({ granted });
  }
}

export const unreleased = new Set<object>();

export function resetPicker() {
  Object.values(picker).forEach((call) => call.mockReset());
  setPermission(true);
  picker.launchCameraAsync.mockImplementation(async () => picked());
  picker.launchImageLibraryAsync.mockImplementation(async () => picked());
  picker.getPendingResultAsync.mockResolvedValue(null);
  Paths.cache.list().forEach((folder) => folder.delete());
}

function shared<T extends object>(object: T) {
  unreleased.add(object);
  return Object.assign(object, { release: () => unreleased.delete(object) });
}

export const manipulator = {
  manipulate(uri: string) {
    let shot: Shot = JSON.parse(new File(uri).textSync());
    const context = shared({
      resize(size: Shot) {
        shot = { ...shot, ...size };
        return context;
      },
      async renderAsync() {
        if (!shot.width) throw new Error('Could not load the image');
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

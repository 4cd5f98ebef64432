// Import this before the code under test.
jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  __esModule: true,
  default: require('../doubles/nativePicker').picker,
}));
jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () => ({
  __esModule: true,
  default: require('../doubles/nativePicker').manipulator,
}));
jest.mock('expo-image/src/ImageModule', () => ({
  __esModule: true,
  default: require('../doubles/nativePicker').imageLoader,
}));

beforeEach(() => require('../doubles/nativePicker').resetPicker());

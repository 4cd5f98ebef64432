// Import this before the code under test.
jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  __esModule: true,
  default: require('../doubles/nativePicker').picker,
}));
jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () => ({
  __esModule: true,
  default: require('../doubles/nativePicker').manipulator,
}));

beforeEach(() => require('../doubles/nativePicker').resetPicker());

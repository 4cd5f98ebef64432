const { getDefaultConfig } = require('expo/metro-config');

const { EXPO_PUBLIC_SERVER_URL: serverUrl, EXPO_PUBLIC_SERVER_PORT: serverPort } = process.env;
const config = getDefaultConfig(__dirname);

// The address is compiled into the bundle, and Metro's cache would keep the previous build's.
config.cacheVersion = `${config.cacheVersion} ${serverUrl} ${serverPort}`;

// Every native release bundle passes through here, whether Xcode, Gradle or `expo export` asks.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entries, options, ...rest) => {
  const nativeRelease = !options.dev && options.platform !== 'web';
  if (nativeRelease && URL.parse(serverUrl ?? '')?.protocol !== 'https:') {
    throw new Error(
      'A release build needs the HTTPS address of your server, because phones refuse plain HTTP. ' +
        'Set EXPO_PUBLIC_SERVER_URL, for example to https://pets.example.com. ' +
        `It is now ${serverUrl ? `"${serverUrl}"` : 'not set'}.`,
    );
  }
  return getTransformOptions(entries, options, ...rest);
};

module.exports = config;

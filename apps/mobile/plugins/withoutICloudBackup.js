const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT = `    var documents = URL.documentsDirectory
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)`;

/**
 * iCloud would upload the photos, which lie in Documents, though it skips the records. Only native
 * code can mark a folder, and this does so at each launch, before any photo is written.
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: SWIFT,
      tag: 'without-icloud-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });

const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// The folder is the lasting one of src/platform/photoFolder.js. AsyncStorage excludes its own.
const SWIFT = `    var unsentPhotos = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("photos", isDirectory: true)
    try? FileManager.default.createDirectory(at: unsentPhotos, withIntermediateDirectories: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? unsentPhotos.setResourceValues(notBackedUp)`;

/** iOS copies an app's documents to iCloud, and no Expo module can exclude a folder. So the app does at each launch. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: SWIFT,
      tag: "without-cloud-backup",
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });

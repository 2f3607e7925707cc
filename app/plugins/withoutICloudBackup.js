const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// No Expo module sets this flag, and Info.plist has no key for it.
const EXCLUDE_DOCUMENTS = `    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    try? documents.setResourceValues(notBackedUp)`;

/** iOS copies the documents folder to its owner's iCloud, with the site's plans and photos in it. */
module.exports = (config) =>
  withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = CodeGenerator.mergeContents({
      src: delegate.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      tag: 'without-icloud-backup',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegate;
  });

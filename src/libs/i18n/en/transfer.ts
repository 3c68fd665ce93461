export const transfer = {
  export: {
    title: 'Export data',
    message:
      'Saves your holds, goals and settings in one file that you can import on any phone. Anyone who has the file can read it.',
    includePhotos: 'Include photos',
    includePhotosDetail: 'Makes a larger file',
    confirm: 'Export',
    pending: 'Preparing your file…',
    failed: 'Couldn’t export. Your phone may be out of storage.',
    jsonTooLarge: 'Your data is over the 50 MB that a file can hold. Delete some old holds first.',
    archiveTooLarge: 'With photos, the file would be over 2 GB. Export without photos instead.',
  },
  import: {
    title: 'Import data',
    introTitle: 'Bring your data back',
    introMessage:
      'Choose the file from “Export data” in Wantwait’s Settings. You’ll see what it adds before it’s imported.',
    chooseFile: 'Choose a file',
    chooseAnotherFile: 'Choose another file',
    readFailed: 'Couldn’t open that file, so nothing changed. Try saving it to your phone first.',
    writeFailed:
      'Couldn’t import, so nothing changed. Your phone may be out of storage, or the file damaged.',
    exportedOn: 'Exported on {{date}}',
    totalAfter: 'Money Saved after import',
    added: 'Adds',
    replaced: 'Replaces with a newer version',
    holds: 'Holds',
    goals: 'Goals',
    photos: 'Photos',
    pricePoints: 'Price changes',
    settingsImported: 'Your settings come from the file too, since this phone has no holds yet.',
    settingsKept: 'Your settings and everything else on this phone stay as they are.',
    missingPhotos_one: 'One photo isn’t in this file. Import an export with photos to add it.',
    missingPhotos_other:
      '{{count}} photos aren’t in this file. Import an export with photos to add them.',
    confirm: 'Import',
    unchangedTitle: 'Nothing new',
    unchangedMessage: 'Everything in this file is already on your phone, or is newer here.',
    refusedTitle: 'Nothing was imported',
    doneTitle: 'Your data is in',
  },
  importErrors: {
    empty: 'This file is empty. Export it again.',
    damaged: 'This file is incomplete or damaged. Download or export it again.',
    notAnExport:
      'This isn’t a Wantwait export. Choose the .json or .zip file just as “Export data” made it.',
    invalidEncoding:
      'Some characters in this file can’t be read. Use the original export, or save it as UTF-8.',
    rawData:
      'This is a raw copy of data that Wantwait couldn’t read. It needs repair before it can be imported.',
    newerVersion: 'This file is from a newer version of Wantwait. Update the app, then try again.',
    jsonTooLarge: 'The data in this file is over the limit of 50 MB.',
    archiveTooLarge: 'This archive holds more than the limit of 2 GB.',
    severalExports: 'This archive has more than one .json file. Choose a single export.',
    invalidField: 'The “{{field}}” of this file is missing or invalid.',
    invalidRecord: '{{record}} {{position}} in this file has a missing or invalid “{{field}}”.',
    duplicateId: '{{record}} {{position}} in this file has the same “id” as an earlier one.',
    records: { holds: 'Hold', goals: 'Goal', pricePoints: 'Price change' },
  },
} as const;

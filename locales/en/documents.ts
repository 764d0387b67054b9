export const documents = {
  versionOf: '{{title}}, version {{version}}',
  titleTaken: 'Another document on this board already has this title.',
  minutesAreFinal:
    'Approved minutes have this title. Their file, title and readers cannot change.',
  faults: {
    empty: 'This file is empty.',
    tooLarge:
      'This file is larger than {{megabytes}} MB. Split it, or save it with smaller pictures.',
    office: 'Convert to PDF',
    notPdf: 'This file is not a PDF. Convert to PDF, then upload it again.',
    cutShort:
      'This PDF is cut short: its end is missing. Save or download it again.',
    damaged: 'This PDF is damaged and cannot be opened. Save it again.',
    needsPassword: 'This PDF needs a password. Save a copy without one.',
    tooManyPages: 'This PDF has more than {{pages}} pages. Split it.',
    tooMuchText:
      'This PDF holds too much text, on one page or in all. Split it.',
    tooComplex:
      'This PDF takes too long to read. Print it to a new PDF, or split it.',
  },
  folders: {
    first: 'Board papers',
    insideItself: 'A folder cannot be moved into itself.',
    tooDeep: 'Folders can be nested at most {{max}} deep.',
    nameTaken: 'There is already a folder with this name here.',
    tooMany: 'A board can have at most {{max}} folders.',
    notEmpty: 'Only an empty folder can be deleted. Move its contents first.',
  },
  exposure: {
    message_one:
      'More people would also be able to read the earlier version {{versions}}.',
    message_other:
      'More people would also be able to read the earlier versions {{versions}}.',
  },
  notices: {
    added: 'Late paper: {{title}}',
    addedBody: 'Added to the papers for the meeting on {{date}}.',
    replaced: 'Paper replaced: {{title}}',
    replacedBody:
      'Version {{version}} is now the one to read for the meeting on {{date}}.',
    openTheApp: 'Open Gavelbook to read it, and any papers that came with it.',
    newPaper: 'New document: {{title}}',
    newVersion: 'New version: {{title}}',
    several: 'New documents, including {{title}}',
    ready: 'Ready to read in Documents.',
  },
  audit: {
    publishUpload: 'Uploaded a document',
    editPaper: 'Renamed or moved a document',
    setPaperAccess: 'Changed who can read a document',
    withdrawPaper: 'Withdrew a document',
    restorePaper: 'Restored a document',
    withdrawVersion: 'Withdrew a version',
    restoreVersion: 'Restored a version',
    createFolder: 'Created a folder',
    editFolder: 'Renamed or moved a folder',
    deleteFolder: 'Deleted a folder',
  },
};

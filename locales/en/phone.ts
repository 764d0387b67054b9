export const phone = {
  cannotStart: 'Gavelbook cannot start',
  choose: { date: 'Date', time: 'Time' },
  fileUnreadable:
    '{{name}} could not be read. Save it on this device and choose it again.',
  photoUnreadable: 'That photo could not be read. Choose another.',
  photosForbidden:
    'Allow Gavelbook to use your photos in the phone’s settings.',
};

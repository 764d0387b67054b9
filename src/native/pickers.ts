import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { MAX_FILE_BYTES } from '@domain/fileKeys';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import type { PickedFile } from '@typings/files';
import { fileAt, fs, pathOfUri, scratchPath } from './disk';

const PHOTO_SIDE = 512;

/** Moves a picker's copy to where it is cleared away later. */
async function adopt(uri: string, name: string): Promise<PickedFile> {
  const path = scratchPath();
  await fs.mv(pathOfUri(uri), path);
  return { ...(await fileAt(path)), name };
}

async function copyIn({
  uri,
  name: givenName,
  size,
}: DocumentPickerResponse): Promise<PickedFile> {
  const name = givenName ?? '';
  // The form refuses it by its size, so copying it would only waste time and room.
  if (size && size > MAX_FILE_BYTES) return { uri, name, sizeBytes: size };
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error')
    throw new Refusal(t('phone.fileUnreadable', { name }));
  return adopt(copy.localUri, name);
}

/** Offers every kind of file, since uploads are judged by their content. */
export async function pickFiles(): Promise<PickedFile[]> {
  try {
    return await Promise.all(
      (await pick({ allowMultiSelection: true })).map(copyIn),
    );
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      (error.code === errorCodes.OPERATION_CANCELED ||
        error.code === errorCodes.IN_PROGRESS)
    )
      return [];
    throw error;
  }
}

export async function pickPhoto(): Promise<PickedFile | null> {
  const { didCancel, errorCode, assets } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: PHOTO_SIDE,
    maxHeight: PHOTO_SIDE,
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) return null;
  const photo = assets?.[0];
  if (!photo?.uri)
    throw new Refusal(
      t(
        errorCode === 'permission'
          ? 'phone.photosForbidden'
          : 'phone.photoUnreadable',
      ),
    );
  return adopt(photo.uri, photo.fileName ?? '');
}

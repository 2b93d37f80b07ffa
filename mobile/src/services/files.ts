import { acceptsType, type PictureType } from '@govproc/core/cases';
import type { DocRequirement } from '@govproc/core/catalog';
import { LIMITS, MB } from '@govproc/core/limits';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { filetypemime } from 'magic-bytes.js';
import { AppError, PermissionError } from './errors';
import { keepFile, peekFile, releaseFile, type LocalFile } from './file-store';
import { formatNames } from './file-types';
import { compressPhoto, photoTypeFor } from './photos';

/** What a picker returned: not yet checked, and still in the system's cache. */
export interface PickedFile {
  uri: string;
  name: string;
}

export type FileRules = Pick<DocRequirement, 'mimeTypes' | 'maxMB'>;

const PDF = 'application/pdf';
const HEIC = 'image/heic';

function pickedPhotos({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? 'photo.jpg' }));
}

/** Like the other pickers, resolves to no files when the person backs out. */
async function takePhoto(): Promise<PickedFile[]> {
  const { granted, canAskAgain } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new PermissionError('camera_denied', !canAskAgain);
  return pickedPhotos(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
}

/** The photo that was being taken when Android ended the app to free memory. */
export async function recoverPhoto(): Promise<PickedFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? pickedPhotos(result) : [];
}

/** The system's photo picker, which needs no permission. */
async function choosePhotos(multiple: boolean): Promise<PickedFile[]> {
  return pickedPhotos(
    await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: multiple,
      // Otherwise iOS hands over the original, which may be RAW or a 10-bit HEIC.
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }),
  );
}

export async function chooseFiles(mimeTypes: string[], multiple = true): Promise<PickedFile[]> {
  // Any photo will do where one kind is accepted, since it is converted.
  const type = photoTypeFor(mimeTypes) ? [...mimeTypes, 'image/*'] : mimeTypes;
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return assets ?? [];
}

export type FileSource = 'camera' | 'photos' | 'files';

export function pickFrom(source: FileSource, { mimeTypes }: FileRules, multiple: boolean) {
  if (source === 'camera') return takePhoto();
  return source === 'photos' ? choosePhotos(multiple) : chooseFiles(mimeTypes, multiple);
}

function typeOfContent(head: Uint8Array): string {
  const start = String.fromCharCode(...head);
  // The library knows few of the brands that a picture can have in the container of MP4 videos.
  if (/^ftyp(hei[cxms]|mif1)/.test(start.slice(4))) return HEIC;
  if (start.startsWith('ftypavif', 4)) return 'image/avif';
  const [mime = 'application/octet-stream'] = filetypemime(head);
  // PDF readers accept a header anywhere in the first kilobyte.
  return !mime.startsWith('image/') && start.includes('%PDF-') ? PDF : mime;
}

export const tooLarge = (name: string, { maxMB }: FileRules) =>
  new AppError('file_too_large', { name, limit: maxMB });

export const wrongType = (name: string, { mimeTypes }: FileRules) =>
  new AppError('file_wrong_type', { name, formats: formatNames(mimeTypes) });

/** A picture as near to the `wanted` type as this phone can bring it. */
async function preparePhoto(uri: string, found: string, wanted: PictureType) {
  // Android and browsers would paint whatever is transparent black.
  const mayBeTransparent = found !== 'image/jpeg' && found !== HEIC;
  const mime = wanted === 'image/jpeg' && mayBeTransparent ? 'image/png' : wanted;
  try {
    return { uri: await compressPhoto(uri, mime), mime };
  } catch (error) {
    // Browsers cannot decode HEIC, nor can every phone when it has 10 bits.
    if (found === HEIC) return { uri, mime: found };
    throw error;
  }
}

/**
 * Judges a picked file by its content, compresses it if it is a photo, and keeps a copy. The copy
 * lasts until `removeFile`, or until a start-up at which no stored record mentions its id.
 */
export async function acceptFile(picked: PickedFile, rules: FileRules): Promise<LocalFile> {
  let { uri, name } = picked;
  try {
    const { sizeBytes: pickedBytes, head } = await peekFile(uri, 1024);
    if (pickedBytes === 0) throw new AppError('empty_file');
    if (pickedBytes > LIMITS.uploadMB * MB) throw tooLarge(name, rules);

    const found = typeOfContent(head);
    const photoType = found.startsWith('image/') ? photoTypeFor(rules.mimeTypes, found) : undefined;
    let mime = found;
    if (photoType) {
      ({ uri, mime } = await preparePhoto(uri, found, photoType).catch(() => {
        throw pickedBytes > rules.maxMB * MB ? tooLarge(name, rules) : new AppError('damaged_file');
      }));
      if (photoType !== found)
        name = `${name.replace(/\.\w+$/, '')}.${formatNames([photoType]).toLowerCase()}`;
    }
    const convertTo = photoType === mime ? undefined : photoType;

    const { sizeBytes } = await peekFile(uri, 1);
    if (sizeBytes > rules.maxMB * MB && !convertTo) throw tooLarge(name, rules);
    // Other types, such as office documents, cannot be told by their first bytes: the server judges.
    const canJudge = rules.mimeTypes.every((type) => type === PDF || type.startsWith('image/'));
    if (canJudge && !acceptsType(rules.mimeTypes, photoType ?? mime)) throw wrongType(name, rules);

    const id = randomUUID();
    await keepFile(id, uri).catch(() => {
      throw new AppError('storage_full');
    });
    return { id, name, mime, sizeBytes, convertTo };
  } finally {
    for (const temporary of new Set([picked.uri, uri])) releaseFile(temporary);
  }
}

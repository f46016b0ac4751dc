import {fromByteArray} from 'base64-js';
import type {OutgoingFile, PickedFile} from 'platform/deviceAdapters';

// Safari reads the object URL only after the user confirms the download.
const OBJECT_URL_LIFETIME_MS = 60_000;

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBase64: async () =>
      fromByteArray(new Uint8Array(await file.arrayBuffer())),
  };
}

export async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.csv,.tsv,.txt,.xlsx,text/csv,text/comma-separated-values';
  input.hidden = true;
  // Safari on iOS fires no events on a detached input.
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file ? toPickedFile(file) : null;
}

export async function downloadFile({
  name,
  mimeType,
  bytes,
}: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([new Uint8Array(bytes)], {type: mimeType}),
  );
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

import type { FilePicker, MediaStore, SharedFile } from '@/services/files';

export async function downloadFile(
  mediaStore: MediaStore,
  { uri, mimeType }: SharedFile,
): Promise<void> {
  const link = document.createElement('a');
  const bytes = new Uint8Array(await mediaStore.get(uri));
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = uri.slice(uri.lastIndexOf('/') + 1);
  link.click();
}

function showFileDialog(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export function createBrowserFilePicker(mediaStore: MediaStore): FilePicker {
  return {
    pickFile: async () => {
      const file = await showFileDialog();
      if (!file) return null;
      const uri = await mediaStore.put(file.name, [new Uint8Array(await file.arrayBuffer())]);
      return { uri, sizeBytes: file.size };
    },
  };
}

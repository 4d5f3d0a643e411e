/** Opens the browser's file dialog, which needs a user gesture. Resolves to null when it is cancelled. */
export async function chooseBrowserFile(): Promise<Uint8Array | null> {
  const input = document.createElement('input');
  input.type = 'file';

  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });

  const file = input.files?.[0];
  return file ? new Uint8Array(await file.arrayBuffer()) : null;
}

/** Makes the document picker return a file with `contents`, and returns the path of its temporary copy. */
export async function provideDocument({ fileSystem, documentPicker }, fileName, contents) {
  const path = `${fileSystem.cacheDirectory}/${fileName}`;
  await fileSystem.writeBytes(path, new Uint8Array(Buffer.from(contents)));
  documentPicker.pickDocument.mockResolvedValueOnce({ status: 'picked', path, fileName });
  return path;
}

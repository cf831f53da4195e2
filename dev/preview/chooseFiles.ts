/** Opens the browser's file dialog. Resolves to no files when the user cancels. */
export function chooseFiles(acceptedTypes: string, isMultiple = false): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.multiple = isMultiple;
    input.addEventListener('cancel', () => resolve([]));
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.click();
  });
}

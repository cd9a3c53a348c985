/** Opens the browser's file dialog and resolves to the file, or to null if it is cancelled. */
export const chooseFile = accept =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      hidden: true,
    });
    const closeDialog = () => {
      input.remove();
      resolve(input.files[0] ?? null);
    };
    input.addEventListener('change', closeDialog);
    input.addEventListener('cancel', closeDialog);
    document.body.append(input);
    input.click();
  });

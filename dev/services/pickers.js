function pickWithFileInput(accept) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept});
    input.addEventListener('cancel', () => resolve({status: 'canceled'}));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({
        status: 'picked',
        file: {uri: URL.createObjectURL(file), name: file.name, size: file.size},
      });
    });
    input.click();
  });
}

export const pickers = {
  pickPhoto: () => pickWithFileInput('image/*,video/*'),
  pickFile: () => pickWithFileInput(''),
  discard: async file => URL.revokeObjectURL(file.uri),
};

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** By default the user grants the camera permission, and each picker returns one distinct photo. */
export function createFakePhotoPicker(files) {
  let permission = 'undetermined';
  let promptAnswer = 'granted';
  let selectionCount = 1;
  let pendingCount = 0;
  let createdCount = 0;

  function createPhotos(photoCount) {
    return Array.from({ length: photoCount }, () => {
      createdCount += 1;
      return files.writeTemporaryFile('jpg', [...JPEG_SIGNATURE, createdCount]);
    });
  }

  return {
    getCameraPermission: async () => permission,
    async takePhoto() {
      if (permission === 'undetermined') permission = promptAnswer;
      return permission === 'granted' ? createPhotos(Math.min(selectionCount, 1)) : [];
    },
    pickPhotos: async (limit) => createPhotos(Math.min(selectionCount, limit)),
    async getPendingPhotos() {
      const uris = createPhotos(pendingCount);
      pendingCount = 0;
      return uris;
    },

    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
    /** Sets how many photos the user selects; 0 cancels the picker. */
    setSelectionCount(photoCount) {
      selectionCount = photoCount;
    },
    setPendingCount(photoCount) {
      pendingCount = photoCount;
    },
  };
}

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** A picture's size is in its name, as in `4000x3000.heic`. One without a size cannot be decoded. */
function manipulate(uri: string) {
  const [, width, height] = /(\d+)x(\d+)/.exec(uri) ?? [];
  let size = { width: Number(width), height: Number(height) };
  const reshape = (next: typeof size) => (size = { width: next.width, height: next.height });
  return {
    resize: reshape,
    crop: reshape,
    release() {},
    async renderAsync() {
      if (!width) throw new Error('Could not load the image');
      const rendered = size;
      const saveAsync = async ({ format }: { format: string }) => ({
        ...rendered,
        uri: `file:///cache/${rendered.width}x${rendered.height}.${format}`,
      });
      return { ...rendered, saveAsync, release() {} };
    },
  };
}

export const ImageManipulator = { manipulate };

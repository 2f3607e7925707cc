const player = { status: 'readyToPlay', addListener: () => ({ remove() {} }) };

export const useVideoPlayer = jest.fn((_source: object) => player);
export const VideoView = () => null;

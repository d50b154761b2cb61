import { buildPreview } from '../../../dev/built-preview';

export const PREVIEW_FOLDER = '.cache/preview';

// React and React Native warn only in a development build.
export const setup = () => buildPreview(PREVIEW_FOLDER, 'development');

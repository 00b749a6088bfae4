export { default as ContentLoader } from 'react-content-loader';
export const Rect = 'rect';

// Smaller than TrueType, but Android cannot read it.
export { default as regular } from '../../assets/fonts/oswald-400.woff2';
export { default as medium } from '../../assets/fonts/oswald-500.woff2';
export { default as semibold } from '../../assets/fonts/oswald-600.woff2';
export { default as icons } from '../../assets/fonts/icons.woff2';

export { default as regular } from '../../assets/fonts/oswald-400.ttf';
export { default as medium } from '../../assets/fonts/oswald-500.ttf';
export { default as semibold } from '../../assets/fonts/oswald-600.ttf';
export { default as icons } from '../../assets/fonts/icons.ttf';

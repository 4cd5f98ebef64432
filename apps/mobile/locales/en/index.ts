export { default as common } from './common.json';
export { default as disclaimer } from './disclaimer.json';
export { default as launch } from './launch.json';
export { default as photo } from './photo.json';

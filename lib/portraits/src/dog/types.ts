import type { DogLook } from '@petbreed/catalog';
import type { Sitter } from '../sitter';

export type Dog = Sitter<DogLook>;

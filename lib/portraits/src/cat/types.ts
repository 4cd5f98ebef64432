import type { CatLook } from '@petbreed/catalog';
import type { Sitter } from '../sitter';

export type Cat = Sitter<CatLook>;

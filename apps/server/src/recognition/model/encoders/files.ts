import type { HubFile } from '../download';
import { openSafetensors } from '../onnx/safetensors';
import { buildSiglip } from './siglip';
import { buildVitBase } from './vit-base';
import { buildVitSmall } from './vit-small';

export interface Encoder {
  checkpoint: HubFile;
  convert(checkpointPath: string): Uint8Array;
  /** The converted model, and its checksum. The head is fitted on exactly these bytes. */
  fileName: string;
  sha256: string;
}

const SIGLIP_HEADER_END = 49_024;
const SIGLIP_IMAGE_TOWER_START = 1_129_264_008;
export const SIGLIP_CHECKPOINT_SIZE = 1_500_800_904;

export const ENCODERS = {
  small: {
    checkpoint: {
      repository: 'timm/vit_small_patch16_224.augreg_in21k_ft_in1k',
      revision: '7e2c55630205e1266030f18370f4c6ed1a514b52',
      name: 'model.safetensors',
      ranges: [[0, 88_216_496]],
      sha256: '79c03c635cdfd798a364a9d8c4e5c0b7255b975ea2c9616046d4f77ab01435aa',
    },
    convert: (path) => buildVitSmall(openSafetensors(path)),
    fileName: 'vit-small-int8.onnx',
    sha256: 'd00b0a62c5f7155cb4283ef1fc3809f6d38bebc54041c1c8e0dca51a1d00075a',
  },
  large: {
    checkpoint: {
      repository: 'google/siglip2-base-patch16-224',
      revision: '75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2',
      name: 'model.safetensors',
      // The text tower, three quarters of the file, lies between these and is left out.
      ranges: [
        [0, SIGLIP_HEADER_END],
        [SIGLIP_IMAGE_TOWER_START, SIGLIP_CHECKPOINT_SIZE],
      ],
      sha256: '6fe38e4e77df5f63da0f0ab0b38bacd10f13122921b8c28c7d2926ad9701c3d9',
    },
    convert: (path) =>
      buildSiglip(openSafetensors(path, SIGLIP_IMAGE_TOWER_START - SIGLIP_HEADER_END)),
    fileName: 'siglip2-base-int8.onnx',
    sha256: '87ba7eb16efe9d50bfed88c32515133b8dda130e9a76241a200f7b72e2fe8109',
  },
  referee: {
    checkpoint: {
      repository: 'google/vit-base-patch16-224',
      revision: '3f49326eb077187dfe1c2a2bb15fbd74e6ab91e3',
      name: 'model.safetensors',
      ranges: [[0, 346_293_852]],
      sha256: '1cea07110a4a47edc51420b2dda6f3b8b58e7256e8f44b4ea6aa9696162ccb5d',
    },
    convert: (path) => buildVitBase(openSafetensors(path), 'int8'),
    fileName: 'vit-base-int8.onnx',
    sha256: '5567943e2513a535157df3ea43e74fed1b65de8883171303c749f402c01b5a03',
  },
} satisfies Record<string, Encoder>;

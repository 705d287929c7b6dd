import { formatCount } from '@/core/text';
import type { Asset } from './asset';

/** Names a job of picked or shared files. A photo library's file names mean nothing to the user. */
export function createJobTitle(assets: Asset[]): string {
  if (assets.every(asset => asset.kind === 'photo')) return formatCount(assets.length, 'photo');
  const [firstAsset, ...otherAssets] = assets;
  return otherAssets.length === 0
    ? firstAsset.name
    : `${firstAsset.name} and ${otherAssets.length} more`;
}

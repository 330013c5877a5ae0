import type { ReactNode } from 'react';
import type { ColorName } from '../../lib/theme/colors';
import { sizes } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Tile } from './Tile';

const ICON_SIZE_RATIO = 0.45;

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconTile({ icon, color = 'link', size = sizes.touchTarget }: IconTileProps): ReactNode {
  return (
    <Tile color={color} size={size}>
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={color} />
    </Tile>
  );
}

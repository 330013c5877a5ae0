import type { ReactNode } from 'react';
import type { ColorName } from '../../lib/theme/colors';
import { sizes } from '../../lib/theme/tokens';
import { Text } from './Text';
import { Tile } from './Tile';

const AVATAR_COLORS: ColorName[] = ['link', 'info', 'success', 'accent', 'danger'];
const LARGE_SIZE = 60;

/** The first letter or digit of the first two words. */
function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

function selectColor(name: string): ColorName {
  const codeUnitSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[codeUnitSum % AVATAR_COLORS.length] ?? 'link';
}

export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }): ReactNode {
  const color = selectColor(name);
  return (
    <Tile color={color} size={isLarge ? LARGE_SIZE : sizes.touchTarget}>
      <Text variant={isLarge ? 'heading' : 'bodyBold'} color={color} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Tile>
  );
}

import type { ReactElement } from 'react';
import type { Colors } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: keyof Colors;
}

export function IconButton({ icon, label, onPress, color }: IconButtonProps): ReactElement {
  return (
    <TouchTarget aria-label={label} onPress={() => onPress()}>
      <Icon name={icon} color={color} />
    </TouchTarget>
  );
}

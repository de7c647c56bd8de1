import { Icon } from './Icon.jsx';

export function Chevron() {
  return <Icon name="chevron-forward" size={18} color="outline" />;
}

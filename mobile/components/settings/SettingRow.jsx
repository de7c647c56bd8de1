import { Icon } from '../common/Icon.jsx';
import { ListRow } from '../common/ListRow.jsx';

export function SettingRow({ icon, ...listRowProps }) {
  return (
    <ListRow
      leading={<Icon name={icon} color="secondary" />}
      titleVariant="body"
      {...listRowProps}
    />
  );
}

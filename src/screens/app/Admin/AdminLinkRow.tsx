import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import CountBadge from '../../../components/primitives/CountBadge';
import type {IconName} from '../../../components/primitives/Icon';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import type {Tone} from '../../../components/primitives/tones';

type LinkedScreenName =
  | 'AdminUsers'
  | 'DeletionRequests'
  | 'AdminDevices'
  | 'IpAllowList'
  | 'SsoSettings'
  | 'AuditLog'
  | 'AdminDashboards'
  | 'AdminMetrics'
  | 'ApiKeys'
  | 'DeletedDocuments'
  | 'UnmanagedDocuments';

const LINKS: Record<LinkedScreenName, {title: string; caption?: string; icon: IconName; tone?: Tone}> = {
  AdminUsers: {
    title: 'Users and roles',
    caption: 'Add, import and deactivate people',
    icon: 'account-multiple-outline',
  },
  DeletionRequests: {
    title: 'Deletion requests',
    caption: 'Erase personal data on request',
    icon: 'account-remove-outline',
  },
  AdminDevices: {title: 'Devices', caption: 'Cut off a lost phone', icon: 'cellphone-lock', tone: 'success'},
  IpAllowList: {title: 'IP allow list', icon: 'ip-network-outline', tone: 'success'},
  SsoSettings: {title: 'Single sign-on', icon: 'shield-key-outline', tone: 'success'},
  AuditLog: {title: 'Audit log', caption: 'Who did what, and when', icon: 'history', tone: 'success'},
  AdminDashboards: {
    title: 'Dashboards and widgets',
    caption: 'Choose what each audience sees',
    icon: 'chart-box-outline',
    tone: 'warning',
  },
  AdminMetrics: {title: 'Metrics', caption: 'Enter or import figures', icon: 'chart-line', tone: 'warning'},
  ApiKeys: {title: 'API keys', caption: 'Let other systems send figures', icon: 'key-outline', tone: 'warning'},
  DeletedDocuments: {title: 'Deleted documents', caption: 'Restore within 30 days', icon: 'delete-restore'},
  UnmanagedDocuments: {
    title: 'Documents without a manager',
    caption: 'Name someone to look after them',
    icon: 'file-account-outline',
  },
};

interface AdminLinkRowProps {
  screenName: LinkedScreenName;
  /** The current setting, for a link without a fixed caption. */
  caption?: string;
  badgeCount?: number;
}

export default function AdminLinkRow({screenName, caption, badgeCount = 0}: AdminLinkRowProps): ReactElement {
  const navigation = useNavigation();
  const link = LINKS[screenName];
  return (
    <ListRow
      title={link.title}
      caption={caption ?? link.caption}
      leading={<IconDisc icon={link.icon} tone={link.tone} />}
      trailing={<CountBadge count={badgeCount} />}
      hasChevron
      needsConnection
      onPress={() => navigation.navigate(screenName)}
    />
  );
}

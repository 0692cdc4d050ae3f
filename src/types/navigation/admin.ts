import type {NewUser, UserReference} from '../../api/generated';

export type AdminStackParams = {
  Admin: undefined;
  AdminUsers: undefined;
  AdminUser: {userId: string};
  /** Without `user`, adds one. */
  UserEditor: {user?: NewUser & {id: string}};
  UserImport: undefined;
  DeletionRequests: undefined;
  OrganisationSettings: undefined;
  IpAllowList: undefined;
  SsoSettings: undefined;
  AdminDevices: undefined;
  AuditLog: {actor: UserReference} | undefined;
};
